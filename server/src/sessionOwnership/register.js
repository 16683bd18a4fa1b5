import { closeSession } from '../sessions/service.js';
import { eraseNames } from '../users/eraseNames.js';
import {
  findDependentSessions,
  findHostedSessionTitles,
  findSessionsAtOrganisationLocations,
  transferOrganisationSessions,
  updateSessionTitle,
} from './queries.js';

async function closeSessions(context, sessions) {
  for (const { id } of sessions) await closeSession(context, id);
}

async function transferSessions(context, { transaction, onCommit, ...transfer }) {
  const transferredSessions = await transferOrganisationSessions(transaction, transfer);
  onCommit(async () => {
    for (const { id } of transferredSessions) {
      await context.hooks.notifyAllNodes('sessionChanged', { sessionId: id });
    }
    // A session that stays with its host must not keep them inside the organisation's locations.
    await closeSessions(
      context,
      await findSessionsAtOrganisationLocations(context.database, transfer),
    );
  });
}

/** A transferred session outlives its host, and the app's default title names them. */
async function eraseHostFromTitles({ database }, user) {
  for (const session of await findHostedSessionTitles(database, user.id)) {
    const title = eraseNames(session.title, { profiles: [user] });
    if (title !== session.title) await updateSessionTitle(database, session.id, title);
  }
}

/** Handles the sessions of a user who leaves their organisation or is erased. */
export function registerSessionOwnership(context) {
  const { database, hooks } = context;
  hooks.add('organisationAssetsTransferring', (payload) => transferSessions(context, payload));
  hooks.add('userNameErasing', ({ user }) => eraseHostFromTitles(context, user));
  hooks.add('userErasing', async ({ user }) =>
    closeSessions(context, await findDependentSessions(database, user.id)),
  );
}
