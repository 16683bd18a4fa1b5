import { ApiError } from '../platform/errors.js';
import { findProviderByEmail } from './queries.js';

/** Throws `sso_required` when an identity provider has the domain of the normalised `email`. */
export async function assertEmailCodeAllowed({ database }, email) {
  const provider = await findProviderByEmail(database, email);
  if (!provider) return;
  throw new ApiError(
    'sso_required',
    `${provider.organisation.name} has its own sign-in. Continue with your organisation.`,
  );
}
