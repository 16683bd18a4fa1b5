import { STORAGE_QUOTA_BYTES } from '#protocol/content.js';
import { assertOrganisationAdmin } from '../organisations/access.js';
import { findLargestOwners, findUsageByTier } from './queries.js';

const LARGEST_OWNER_COUNT = 20;

async function getOrganisationStorage(database, orgId) {
  const totals = { usedBytes: 0, sharedBytes: 0, quotaBytes: 0 };
  for (const { tier, memberCount, usedBytes, sharedBytes } of await findUsageByTier(
    database,
    orgId,
  )) {
    totals.usedBytes += usedBytes;
    totals.sharedBytes += sharedBytes;
    totals.quotaBytes += memberCount * STORAGE_QUOTA_BYTES[tier];
  }
  return {
    ...totals,
    largestOwners: await findLargestOwners(database, orgId, LARGEST_OWNER_COUNT),
  };
}

export function registerOrganisationStorageRoutes({ database, router }) {
  router.get('/organisation/storage', async ({ user }, response) => {
    assertOrganisationAdmin(user);
    response.json(await getOrganisationStorage(database, user.orgId));
  });
}
