import { ORGANISATION_RESOURCES } from './notifications.js';

/**
 * Passes what `user` holds for their organisation to `successorId`.
 *
 * @returns {Promise<() => Promise<void>>} The function to call once `transaction` has committed.
 */
export async function transferAssets(context, transaction, user, successorId) {
  const commitCallbacks = [];
  await context.hooks.run('organisationAssetsTransferring', {
    transaction,
    userId: user.id,
    orgId: user.orgId,
    successorId,
    onCommit: (callback) => commitCallbacks.push(callback),
  });

  return async function announceTransfer() {
    for (const callback of commitCallbacks) await callback();
    context.changes.notifyEveryone(ORGANISATION_RESOURCES);
  };
}
