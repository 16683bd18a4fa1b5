import { DAY_MS } from '#protocol/limits.js';
import { TIER_LABELS, getUpgradeTiers } from '#protocol/organisations.js';
import { insertAuditEntry } from '../auditLog/queries.js';
import { loadPage } from '../http/paging.js';
import { assertManagesRequest, getManagedOrgId } from '../organisations/access.js';
import { changeTier, findLockedUser } from '../organisations/membership.js';
import {
  notifyAccountChanged,
  notifyManagers,
  sendNotice,
} from '../organisations/notifications.js';
import { ApiError } from '../platform/errors.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import {
  deleteUserUpgradeRequest,
  findUpgradeRequest,
  findUpgradeRequests,
  findUserUpgradeRequest,
  insertUpgradeRequest,
} from './queries.js';

const REQUEST_RATE_LIMIT = {
  limit: 10,
  windowMs: DAY_MS,
  message: "You've already asked several times today. Try again tomorrow.",
};

/** A repeated request returns the pending one and sends no email. */
export async function requestUpgrade(context, requester) {
  if (getUpgradeTiers(requester.tier, requester.organisation).length === 0) {
    throw new ApiError('conflict', 'You already have the highest tier available to you.');
  }
  await consumeRateLimit(context, { ...REQUEST_RATE_LIMIT, key: `requestUpgrade:${requester.id}` });

  const { request, isNew } = await context.database.runTransaction(async (transaction) => {
    const user = await findLockedUser(transaction, requester.id);
    const newRequest = await insertUpgradeRequest(transaction, user, context.clock.now());
    return {
      request: newRequest ?? (await findUserUpgradeRequest(transaction, user.id)),
      isNew: newRequest !== null,
    };
  });
  if (isNew) {
    await notifyManagers(context, request.orgId, {
      heading: 'Someone has asked for an upgrade',
      paragraphs: [
        `${requester.email} would like to host and build in Rotunda.`,
        'To answer, open Profile in the app, then Manage, then Upgrade requests.',
      ],
    });
  }
  return request;
}

export function listUpgradeRequests({ database }, manager, query) {
  const orgId = getManagedOrgId(manager, query.role);
  return loadPage(query, ['requestedAt', 'id'], (page) =>
    findUpgradeRequests(database, { ...page, orgId }),
  );
}

/** Reads the request again under the user's lock, because a membership change deletes it. */
async function getLockedRequester(transaction, manager, requestId) {
  const request = await findUpgradeRequest(transaction, requestId);
  assertManagesRequest(manager, request);
  const user = await findLockedUser(transaction, request.user.id);
  assertManagesRequest(manager, await findUpgradeRequest(transaction, requestId));
  return user;
}

export async function approveUpgradeRequest(context, manager, requestId, tier) {
  const requester = await context.database.runTransaction(async (transaction) => {
    const user = await getLockedRequester(transaction, manager, requestId);
    if (tier === user.tier) {
      throw new ApiError('invalid_request', `They already have ${TIER_LABELS[tier]}.`);
    }
    await changeTier(transaction, { actor: manager, user, tier });
    return user;
  });
  await notifyAccountChanged(context, requester);
  sendNotice(context, requester.email, {
    heading: `You now have Rotunda ${TIER_LABELS[tier]}`,
    paragraphs: ['You can host sessions, stream, record and build your own worlds.'],
  });
}

export async function declineUpgradeRequest(context, manager, requestId) {
  const requester = await context.database.runTransaction(async (transaction) => {
    const user = await getLockedRequester(transaction, manager, requestId);
    await deleteUserUpgradeRequest(transaction, user.id);
    await insertAuditEntry(transaction, {
      orgId: user.orgId,
      action: 'upgradeDeclined',
      actor: manager,
      subjectId: user.id,
    });
    return user;
  });
  await notifyManagers(context, requester.orgId);
  sendNotice(context, requester.email, {
    heading: "Your upgrade request wasn't approved",
    paragraphs: ['You can still explore Rotunda, join sessions and attend events.'],
  });
}
