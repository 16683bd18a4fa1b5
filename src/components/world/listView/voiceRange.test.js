import { buildLayout, buildParticipant, createTestWorld } from '../../../testing/worldFixtures.js';
import { countListeners, describeVoiceRanges } from './voiceRange.js';

function createSpreadWorld(ownOverrides) {
  const overrides = [ownOverrides, {}, {}, {}, { role: 'speaker' }, { tableRegionId: 'table-1' }];
  return createTestWorld({
    layout: buildLayout({ regions: [{ id: 'table-1', name: 'Table 1' }] }),
    poses: [{}, { z: 2 }, { z: 10 }, { z: 25 }, { z: 25 }, { z: 2 }],
    participants: overrides.map((fields, index) =>
      buildParticipant(index, { tableRegionId: null, ...fields }),
    ),
  });
}

test('describes each other participant by distance, role and table', () => {
  expect(describeVoiceRanges(createSpreadWorld())).toEqual({
    1: 'Next to you',
    2: 'In earshot',
    3: 'Out of earshot',
    4: 'In earshot',
    5: 'At Table 1',
  });
});

test.each([
  ['a non-host', {}, 2],
  ['a host', { role: 'host' }, 5],
  ['a user at a table', { tableRegionId: 'table-1' }, 1],
])('counts the listeners of %s', (_description, ownOverrides, expectedCount) => {
  expect(countListeners(createSpreadWorld(ownOverrides))).toBe(expectedCount);
});
