import { DEFAULT_AVATAR } from '@rotunda/protocol/avatarOptions.js';
import {
  advanceWorld,
  buildLayout,
  buildParticipant,
  buildPose,
  buildPositionFrame,
  createTestWorld,
} from '../../../testing/worldFixtures.js';
import { FIRST_CHARACTER_INDEX } from './avatarPoses.js';
import { createCrowdController } from './crowdController.js';

let world;
let appearances;
let clips;

function updateParticipant(changes) {
  world.applyEvent('participants', { updated: [buildParticipant(1, changes)], removedIndexes: [] });
  advanceWorld(world, 0.1);
}

beforeEach(() => {
  const characters = [buildPose({ id: 'guide', avatar: DEFAULT_AVATAR })];
  world = createTestWorld({ poses: [{}, { z: 3 }], layout: buildLayout({ characters }) });
  appearances = new Map();
  clips = new Map();
  const crowd = {
    poses: new Float32Array(world.poses.values.length),
    setAppearance: (index, appearance) => appearances.set(index, appearance),
    setClip: (index, clip) => clips.set(index, clip),
    setSpeaking: jest.fn(),
    setOwnAvatarIndex: jest.fn(),
    update: jest.fn(),
  };
  world.subscribeToFrames(createCrowdController(world, crowd).update);
  advanceWorld(world, 0.1);
});

test('draws a character of the layout', () => {
  expect(appearances.get(FIRST_CHARACTER_INDEX)).toEqual(DEFAULT_AVATAR);
});

test('draws the override outfit of a participant', () => {
  updateParticipant({ outfitOverrideId: 'labCoat' });

  expect(appearances.get(1).outfitId).toBe('labCoat');
});

test('draws the saved outfit when the override ends', () => {
  updateParticipant({ outfitOverrideId: 'labCoat' });
  updateParticipant({ outfitOverrideId: null });

  expect(appearances.get(1).outfitId).toBe(DEFAULT_AVATAR.outfitId);
});

test('removes the avatar of a participant who leaves', () => {
  world.applyEvent('participants', { updated: [], removedIndexes: [1] });
  advanceWorld(world, 0.1);

  expect(appearances.get(1)).toBeNull();
});

test('hides the own avatar when the camera is at its head', () => {
  world.cameraRig.setOrbit({ distance: 0 });
  advanceWorld(world, 0.1);

  expect(appearances.get(0)).toBeNull();
});

test('plays the walk clip for a moving participant', () => {
  world.applyEvent('positions', buildPositionFrame([{}, { z: 3 }], [{}, { z: 3.3 }]));
  advanceWorld(world, 0.1);

  expect(clips.get(1)).toBe('walk');
});

test('plays the sit clip for a seated participant', () => {
  updateParticipant({ seatId: 'seat-1' });

  expect(clips.get(1)).toBe('sit');
});

test('plays the talk clip for a speaking participant', () => {
  world.applyEvent('voice:speaking', { speakingIndexes: [1] });
  advanceWorld(world, 0.1);

  expect(clips.get(1)).toBe('talk');
});

test('returns to the held clip after a timed gesture', () => {
  world.gestures.holdClip(1, 'raiseHand');
  world.gestures.playClip(1, 'wave', 1);
  advanceWorld(world, 0.5);
  expect(clips.get(1)).toBe('wave');

  advanceWorld(world, 1);

  expect(clips.get(1)).toBe('raiseHand');
});
