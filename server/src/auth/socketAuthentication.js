import { isDeepStrictEqual } from 'node:util';
import { SERVER_EVENTS } from '#protocol/socketEvents.js';
import { leaveSession } from '../liveSessions/leaveSession.js';
import { createUnauthorizedError } from '../platform/errors.js';
import {
  assertAccountActive,
  authenticateToken,
  authenticateTokenHashes,
  isAccountActive,
} from './accessTokens.js';

export async function authenticateSocket(context, socket) {
  const { token } = socket.handshake.auth;
  if (typeof token !== 'string') throw createUnauthorizedError();
  const { user, tokenHash } = await authenticateToken(context, token);
  if (!user) throw createUnauthorizedError();
  assertAccountActive(user);
  socket.data.user = user;
  socket.data.tokenHash = tokenHash;
}

async function applyCurrentUser(context, socket, user) {
  if (isDeepStrictEqual(user, socket.data.user)) return;
  socket.emit(SERVER_EVENTS.resourcesChanged, { resources: ['me'] });
  if (user && isAccountActive(user)) {
    socket.data.user = user;
    await context.hooks.notify('socketUserChanged', { socket });
  } else {
    await leaveSession(context, socket, 'signedOut').finally(() => socket.disconnect(true));
  }
}

/** Reloads the user of each socket, and disconnects those whose token or account is no longer valid. */
export async function reauthenticateSockets(context, sockets) {
  if (sockets.length === 0) return;
  const tokenHashes = sockets.map((socket) => socket.data.tokenHash);
  const usersByTokenHash = await authenticateTokenHashes(context, tokenHashes);
  await Promise.all(
    sockets.map((socket) =>
      applyCurrentUser(context, socket, usersByTokenHash.get(socket.data.tokenHash)),
    ),
  );
}
