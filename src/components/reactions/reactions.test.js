import { REACTION_IDS } from '@rotunda/protocol/facilitation.js';
import { advanceWorld, buildParticipant, createTestWorld } from '../../testing/worldFixtures.js';
import { connectGestures } from './connectGestures.js';
import { REACTION_STYLES } from './reactionStyles.js';
import {
  MAX_SYMBOL_COUNT,
  SYMBOL_DURATION_SECONDS,
  addSymbol,
  removeExpiredSymbols,
} from './reactionSymbols.js';

const RAISED_HAND = { handRaisedAt: '2027-01-12T09:00:00.000Z' };

/** The viewer is participant 0 and faces the others, who are at `z`. */
function createCrowdWorld(z = 10) {
  const world = createTestWorld({ poses: [{}, ...Array(99).fill({ z })] });
  connectGestures(world);
  advanceWorld(world, 0.1);
  return world;
}

function updateParticipant(world, changes) {
  world.applyEvent('participants', { updated: [buildParticipant(1, changes)], removedIndexes: [] });
}

function addClaps(world, participantIndexes) {
  return participantIndexes.reduce(
    (symbols, participantIndex) =>
      addSymbol(symbols, { participantIndex, reactionId: 'clap' }, world),
    [],
  );
}

test('every reaction of the protocol has a style', () => {
  expect(Object.keys(REACTION_STYLES)).toEqual(REACTION_IDS);
});

describe('connectGestures', () => {
  test('plays the seated clip for a seated participant', () => {
    const world = createCrowdWorld();
    updateParticipant(world, { seatId: 'seat-1' });

    world.applyEvent('reaction', { participantIndex: 1, reactionId: 'wave' });

    expect(world.gestures.clips[1]).toBe('sitWave');
  });

  test('returns to a raised hand after a reaction', () => {
    const world = createCrowdWorld();
    updateParticipant(world, RAISED_HAND);
    world.applyEvent('reaction', { participantIndex: 1, reactionId: 'clap' });

    advanceWorld(world, REACTION_STYLES.clap.durationSeconds + 0.1);

    expect(world.gestures.clips[1]).toBe('raiseHand');
  });

  test('clears the raised hand of a participant who leaves', () => {
    const world = createCrowdWorld();
    updateParticipant(world, RAISED_HAND);

    world.applyEvent('participants', { updated: [], removedIndexes: [1] });

    expect(world.gestures.clips[1]).toBeNull();
  });
});

describe('symbols', () => {
  const OTHER_INDEXES = Array.from({ length: 99 }, (_, index) => index + 1);

  test('stop at MAX_SYMBOL_COUNT when everyone reacts', () => {
    expect(addClaps(createCrowdWorld(), OTHER_INDEXES)).toHaveLength(MAX_SYMBOL_COUNT);
  });

  test("include the user's own past the limit", () => {
    expect(addClaps(createCrowdWorld(), [...OTHER_INDEXES, 0]).at(-1).participantIndex).toBe(0);
  });

  test('omit avatars behind the camera', () => {
    expect(addClaps(createCrowdWorld(-25), OTHER_INDEXES)).toEqual([]);
  });

  test('expire after SYMBOL_DURATION_SECONDS', () => {
    const symbols = [{ startSeconds: 0 }, { startSeconds: 1 }];

    expect(removeExpiredSymbols(symbols, SYMBOL_DURATION_SECONDS)).toEqual([{ startSeconds: 1 }]);
  });
});
