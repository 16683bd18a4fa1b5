import { SECOND_MS } from '#protocol/limits.js';
import { withEachLiveSession } from '../liveSessions/lifecycle.js';
import { loadParticipantBlocks, refreshSessionBlocks, refreshUserBlocks } from './liveBlocks.js';
import { blockUser, listBlockedUsers, unblockUser } from './service.js';

function registerBlockRoutes(context) {
  const { router } = context;

  router.get('/me/blocks', async (request, response) => {
    response.json(await listBlockedUsers(context, request.user, request.query));
  });

  router.put('/me/blocks/:userId', async (request, response) => {
    await blockUser(context, request.user, request.params.userId);
    response.status(204).end();
  });

  router.delete('/me/blocks/:userId', async (request, response) => {
    await unblockUser(context, request.user, request.params.userId);
    response.status(204).end();
  });
}

export function registerBlocks(context) {
  const { hooks, sweeps } = context;
  registerBlockRoutes(context);

  hooks.add('participantJoined', ({ participant }) => loadParticipantBlocks(context, participant));
  hooks.add('blocksChanged', ({ userIds }) => refreshUserBlocks(context, userIds));
  hooks.add('sessionSnapshot', ({ participant }) => ({
    blockedUserIds: [...participant.blockedUserIds],
  }));
  hooks.add('chatMessageSending', ({ participant }) => ({
    excludedUserIds: [...participant.blockRelatedUserIds],
  }));

  // Covers lost `blocksChanged` messages.
  sweeps.add('blocks', 15 * SECOND_MS, () =>
    withEachLiveSession(context, (liveSession) => refreshSessionBlocks(context, liveSession)),
  );
}
