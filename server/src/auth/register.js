import { HOUR_MS, SECOND_MS } from '#protocol/limits.js';
import { findUserSockets } from '../realtime/rooms.js';
import { purgeIdleAccessTokens } from './accessTokens.js';
import { deleteSignInCode } from './queries.js';
import { registerAuthRoutes } from './routes.js';
import { purgeSignInCodes } from './signInCodes.js';
import { reauthenticateSockets } from './socketAuthentication.js';

export function registerAuth(context) {
  const { database, hooks, io, sweeps } = context;
  registerAuthRoutes(context);

  hooks.add('userChanged', ({ userId }) =>
    reauthenticateSockets(context, findUserSockets(io, userId)),
  );
  hooks.add('userErasing', ({ user }) => deleteSignInCode(database, user.email));

  // Covers expired tokens and lost `userChanged` messages.
  sweeps.add('socketTokens', 15 * SECOND_MS, () =>
    reauthenticateSockets(context, [...io.sockets.sockets.values()]),
  );
  sweeps.add('accessTokens', HOUR_MS, () => purgeIdleAccessTokens(context));
  sweeps.add('signInCodes', HOUR_MS, () => purgeSignInCodes(context));
}
