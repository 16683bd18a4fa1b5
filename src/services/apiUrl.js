const DEVELOPMENT_API_PORT = 3000;

/**
 * Returns the server's address: `configuredUrl`, or in development the host that serves the bundle.
 *
 * @param {string | undefined} configuredUrl The value of EXPO_PUBLIC_API_URL.
 * @param {string | undefined} bundlerHost Metro's `host:port`, which a release build does not have.
 */
export function resolveApiUrl(configuredUrl, bundlerHost) {
  if (configuredUrl) return configuredUrl;
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_API_URL must be set when a release is built');
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
