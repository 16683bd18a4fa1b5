import { isDeepStrictEqual } from 'node:util';
import { SAFETY_SERVER_EVENTS } from '#protocol/safety.js';
import { withLiveSession } from '../liveSessions/liveSession.js';
import { findUserSockets } from '../realtime/rooms.js';
import { setVoiceBlocks } from '../voice/sessionVoice.js';
import { findBlockLists } from './queries.js';

function createBlockSets({ blockedUserIds, blockingUserIds }) {
  return {
    blockedUserIds: new Set(blockedUserIds),
    blockRelatedUserIds: new Set([...blockedUserIds, ...blockingUserIds]),
  };
}

export async function loadParticipantBlocks({ database }, participant) {
  const [blockLists] = await findBlockLists(database, [participant.state.userId]);
  Object.assign(participant, createBlockSets(blockLists));
  setVoiceBlocks(participant, participant.blockedUserIds);
}

async function updateParticipantBlocks({ hooks }, participant, blockLists) {
  const { blockedUserIds, blockRelatedUserIds } = createBlockSets(blockLists);
  const { liveSession, socket } = participant;
  if (!isDeepStrictEqual(blockedUserIds, participant.blockedUserIds)) {
    participant.blockedUserIds = blockedUserIds;
    setVoiceBlocks(participant, blockedUserIds);
    socket.emit(SAFETY_SERVER_EVENTS.blocksChanged, { blockedUserIds: [...blockedUserIds] });
  }
  if (!isDeepStrictEqual(blockRelatedUserIds, participant.blockRelatedUserIds)) {
    participant.blockRelatedUserIds = blockRelatedUserIds;
    await hooks.notify('participantBlocksChanged', { liveSession, participant });
  }
}

/** Applies the stored blocks to every participant. The caller holds the session's mutex. */
export async function refreshSessionBlocks(context, { participants }) {
  for (const blockLists of await findBlockLists(context.database, [...participants.keys()])) {
    await updateParticipantBlocks(context, participants.get(blockLists.userId), blockLists);
  }
}

/** Refreshes the sessions on this node that any of `userIds` is connected to. */
export async function refreshUserBlocks(context, userIds) {
  const sessionIds = userIds
    .flatMap((userId) => findUserSockets(context.io, userId))
    .map((socket) => socket.data.participant?.liveSession.id);
  for (const sessionId of new Set(sessionIds)) {
    await withLiveSession(context, sessionId, (liveSession) =>
      refreshSessionBlocks(context, liveSession),
    );
  }
}
