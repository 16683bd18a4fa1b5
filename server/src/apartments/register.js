import {
  assertApartmentChangesAllowed,
  assertApartmentsEnabled,
  joinApartment,
} from './service.js';

export function registerApartments(context) {
  const { hooks, router } = context;

  router.post('/me/apartment/join', async (request, response) => {
    response.json(await joinApartment(context, request.user));
  });

  hooks.add('beforeSessionJoin', async ({ session }) => {
    if (session.kind === 'apartment') await assertApartmentsEnabled(context);
  });

  hooks.add('beforeSessionUpdate', ({ session, changes }) => {
    if (session.kind === 'apartment') assertApartmentChangesAllowed(changes);
  });
}
