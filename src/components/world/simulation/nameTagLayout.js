import { POSITION_STRIDE } from '@rotunda/protocol/positions.js';

export const MAX_VISIBLE_TAG_COUNT = 10;
export const MAX_TAG_DISTANCE = 22;

/** Heights above an avatar's origin at which a label clears its head. */
export const STANDING_LABEL_HEIGHT = 1.92;
export const SEATED_LABEL_HEIGHT = 1.56;

const TAG_GAP = 2;
const MAX_RAISE_IN_TAG_HEIGHTS = 1.5;
const MAX_CANDIDATE_COUNT = 2 * MAX_VISIBLE_TAG_COUNT;
/** Between two selections, only the candidates are projected. */
const SELECTION_INTERVAL_SECONDS = 0.2;

/** Ranks a speaking avatar before every silent one. */
const SPEAKING_RANK_OFFSET = 1000;
/** Hysteresis in metres: without it, two tags at a similar depth would alternate. */
const VISIBLE_RANK_OFFSET = 1;

function findOverlappingBounds(occupiedBounds, { x, y, width, height }) {
  for (let index = 0; index < occupiedBounds.length; index += 1) {
    const bounds = occupiedBounds[index];
    if (y <= bounds.y - bounds.height || y - height >= bounds.y) continue;
    const minDistance = (bounds.width + width) / 2 + TAG_GAP;
    if (x > bounds.x - minDistance && x < bounds.x + minDistance) return bounds;
  }
  return null;
}

/** Moves `tag` above the bounds that it overlaps. Returns false when that is too far from its avatar. */
function raiseUntilClear(occupiedBounds, tag) {
  const minY = tag.y - MAX_RAISE_IN_TAG_HEIGHTS * tag.height;
  while (tag.y >= minY) {
    const bounds = findOverlappingBounds(occupiedBounds, tag);
    if (!bounds) return true;
    tag.y = bounds.y - bounds.height - TAG_GAP;
  }
  return false;
}

/** Inserts `tag` into `candidates`, which is sorted by rank and has a bounded length. */
function insertCandidate(candidates, tag) {
  let index = candidates.length;
  while (index > 0 && candidates[index - 1].rank > tag.rank) index -= 1;
  if (index === MAX_CANDIDATE_COUNT) return;
  candidates.splice(index, 0, tag);
  if (candidates.length > MAX_CANDIDATE_COUNT) candidates.pop();
}

/** Chooses the name tags to show (speaking, then nearest) and positions them without overlaps. */
export function createNameTagLayout({ poses, cameraRig, labelBounds }) {
  const tags = [];
  const candidates = [];
  let visibleTags = [];
  let selectionAgeSeconds = Infinity;

  /**
   * @param {object} options
   * @param {number} options.avatarIndex
   * @param {number} options.width
   * @param {number} options.height
   * @param {boolean} options.isSeated
   * @param {boolean} options.isSpeaking
   * @param {(left: number, top: number) => void} options.show Called on each frame that shows it.
   * @param {() => void} options.hide
   * @returns {() => void} Removes the tag.
   */
  function addTag(options) {
    // A new tag counts as visible, so the next update calls either `show` or `hide`.
    const tag = { ...options, x: 0, y: 0, rank: 0, isVisible: true };
    tags.push(tag);
    visibleTags.push(tag);
    selectionAgeSeconds = Infinity;
    return () => {
      selectionAgeSeconds = Infinity;
      tags.splice(tags.indexOf(tag), 1);
      visibleTags = visibleTags.filter((visibleTag) => visibleTag !== tag);
    };
  }

  /** Moves `tag` above its avatar and ranks it. Returns false when it is too far or out of view. */
  function projectTag(tag) {
    const { values } = poses;
    const { width, height } = cameraRig.viewport;
    const { x: cameraX, z: cameraZ } = cameraRig.camera.position;
    const offset = tag.avatarIndex * POSITION_STRIDE;
    const x = values[offset];
    const z = values[offset + 2];
    if (!tag.isSpeaking && Math.hypot(x - cameraX, z - cameraZ) > MAX_TAG_DISTANCE) return false;

    const labelHeight = tag.isSeated ? SEATED_LABEL_HEIGHT : STANDING_LABEL_HEIGHT;
    const point = cameraRig.projectPoint(x, values[offset + 1] + labelHeight, z);
    if (!point || point.x < 0 || point.x > width || point.y < 0 || point.y > height) return false;

    tag.x = Math.min(Math.max(point.x, tag.width / 2), width - tag.width / 2);
    tag.y = point.y;
    tag.rank = point.depth;
    if (tag.isSpeaking) tag.rank -= SPEAKING_RANK_OFFSET;
    if (tag.isVisible) tag.rank -= VISIBLE_RANK_OFFSET;
    return true;
  }

  function selectCandidates() {
    selectionAgeSeconds = 0;
    candidates.length = 0;
    for (const tag of tags) if (projectTag(tag)) insertCandidate(candidates, tag);
  }

  function update(deltaSeconds = Infinity) {
    selectionAgeSeconds += deltaSeconds;
    if (selectionAgeSeconds >= SELECTION_INTERVAL_SECONDS) selectCandidates();

    const placedTags = [];
    const occupiedBounds = [...labelBounds];
    for (const tag of candidates) {
      if (placedTags.length === MAX_VISIBLE_TAG_COUNT) break;
      if (!projectTag(tag) || !raiseUntilClear(occupiedBounds, tag)) continue;
      placedTags.push(tag);
      occupiedBounds.push(tag);
    }

    for (const tag of visibleTags) tag.isVisible = false;
    for (const tag of placedTags) {
      tag.isVisible = true;
      tag.show(tag.x - tag.width / 2, tag.y - tag.height);
    }
    for (const tag of visibleTags) if (!tag.isVisible) tag.hide();
    visibleTags = placedTags;
  }

  return { addTag, update };
}
