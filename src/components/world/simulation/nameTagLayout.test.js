import * as fastCheck from 'fast-check';
import { createTestWorld } from '../../../testing/worldFixtures.js';
import { MAX_TAG_DISTANCE, MAX_VISIBLE_TAG_COUNT, createNameTagLayout } from './nameTagLayout.js';

const TAG_SIZE = { width: 70, height: 22 };

/** Returns `{ avatarIndex, left, top }` for each shown tag. `poses[0]` has avatar index 1. */
function listShownTags(poses, tagOverrides, labelBounds) {
  const world = createTestWorld({ poses: [{}, ...poses] });
  if (labelBounds) world.labelBounds.add(labelBounds);
  const tagLayout = createNameTagLayout(world);
  const shownTags = [];
  poses.forEach((_pose, index) => {
    const avatarIndex = index + 1;
    const show = (left, top) => shownTags.push({ avatarIndex, left, top });
    tagLayout.addTag({ avatarIndex, ...TAG_SIZE, show, hide: jest.fn(), ...tagOverrides });
  });
  tagLayout.update();
  return shownTags;
}

test('shows no tag for an avatar behind the camera', () => {
  expect(listShownTags([{ z: -10 }])).toEqual([]);
});

test('shows no tag for a silent avatar past MAX_TAG_DISTANCE', () => {
  expect(listShownTags([{ z: MAX_TAG_DISTANCE }])).toEqual([]);
});

test('shows the tag of a speaking avatar past MAX_TAG_DISTANCE', () => {
  expect(listShownTags([{ z: MAX_TAG_DISTANCE }], { isSpeaking: true })).toHaveLength(1);
});

test('shows only the nearest MAX_VISIBLE_TAG_COUNT tags', () => {
  const poses = Array.from({ length: 15 }, (_, index) => ({ x: index / 4 - 2, z: 9 - index / 4 }));

  const shownTags = listShownTags(poses, { width: 1, height: 1 });

  expect(shownTags).toHaveLength(MAX_VISIBLE_TAG_COUNT);
  expect(Math.min(...shownTags.map(({ avatarIndex }) => avatarIndex))).toBe(6);
});

test('raises a tag above a label that covers it', () => {
  const [{ left, top }] = listShownTags([{ z: 2 }]);
  const labelBounds = { x: left, y: top + TAG_SIZE.height, ...TAG_SIZE };

  const [raisedTag] = listShownTags([{ z: 2 }], {}, labelBounds);

  expect(raisedTag.top + TAG_SIZE.height).toBeLessThanOrEqual(top);
});

test('hides a tag that a tall label covers', () => {
  const [{ left, top }] = listShownTags([{ z: 2 }]);
  const labelBounds = { x: left, y: top + TAG_SIZE.height, width: 240, height: 80 };

  expect(listShownTags([{ z: 2 }], {}, labelBounds)).toEqual([]);
});

test('never shows two overlapping tags', () => {
  const coordinate = fastCheck.integer({ min: -30, max: 30 }).map((value) => value / 10);
  const posesArbitrary = fastCheck.array(fastCheck.record({ x: coordinate, z: coordinate }), {
    minLength: 20,
  });
  const isOverlapping = (first, second) =>
    first !== second &&
    Math.abs(first.left - second.left) < TAG_SIZE.width &&
    Math.abs(first.top - second.top) < TAG_SIZE.height;
  const property = fastCheck.property(posesArbitrary, (poses) => {
    const tags = listShownTags(poses);
    return !tags.some((first) => tags.some((second) => isOverlapping(first, second)));
  });

  fastCheck.assert(property, { seed: 1, numRuns: 30 });
});
