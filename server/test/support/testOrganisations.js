/** Creates an organisation with one admin on the plan's tier and one member. */
export async function createStaffedOrganisation(
  server,
  { name, plan = 'enterprise', memberTier = 'plus' } = {},
) {
  const organisation = await server.createOrganisation({ name, plan });
  const orgId = organisation.id;
  const admin = await server.createUser({
    displayName: 'Ana K',
    orgId,
    tier: plan,
    isOrgAdmin: true,
  });
  const member = await server.createUser({ displayName: 'Ben Ode', orgId, tier: memberTier });
  return { organisation, orgId, admin, member };
}

export function findEmailsTo(server, email) {
  return server.sentEmails.filter(({ to }) => to === email);
}

export async function suspendUser({ context }, user) {
  await context.database.query('UPDATE users SET is_suspended = true WHERE id = $1', [user.id]);
  await context.hooks.notifyAllNodes('userChanged', { userId: user.id });
}
