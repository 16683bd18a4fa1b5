import { findFlags } from './queries.js';

export function registerFlagRoutes({ database, router }) {
  router.get('/flags', async (_request, response) => {
    response.json(await findFlags(database));
  });
}
