import { startIdentityProvider } from '../server/test/support/identityProvider.js';
import { SSO_ORGANISATION } from './demoData/organisations.js';

/** Starts the identity provider of the demo organisation that has single sign-on. */
export function startDemoIdentityProvider(context, { isPreview }) {
  // The preview shows the provider in a frame, whose cookies work only on the preview's own host.
  const host = isPreview ? 'localhost' : new URL(context.config.publicUrl).hostname;
  return startIdentityProvider(context, {
    organisationName: SSO_ORGANISATION.name,
    domains: [SSO_ORGANISATION.domain],
    host,
  });
}
