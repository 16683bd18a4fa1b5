import { PORTAL_COST } from '@rotunda/protocol/draftCosts.js';
import { createPortalGeometry } from './portalGeometry.js';

const LABEL_TRIANGLE_COUNT = 12;

test('a portal has no more triangles than the budget counts', () => {
  const triangleCount = createPortalGeometry('#4900FF').index.count / 3 + LABEL_TRIANGLE_COUNT;

  expect(triangleCount).toBeLessThanOrEqual(PORTAL_COST.triangleCount);
});
