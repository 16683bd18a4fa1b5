import escapeHtml from 'escape-html';

const APP_SCHEME = 'rotunda://';

/**
 * Sends the page that a shared link opens in a browser. Its button opens the app at `appPath`.
 *
 * @param {{ heading: string, description: string, appPath: string, footnote?: string }} page Plain text.
 */
export function sendAppLinkPage(response, { heading, description, appPath, footnote = '' }) {
  response.set('Cache-Control', 'no-store').type('html').send(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(heading)} · Rotunda</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #4900FF; font: 16px/1.5 system-ui, sans-serif; color: #1F2020; }
  main { margin: 16px; max-width: 340px; padding: 32px 24px; border-radius: 16px; background: #FFFFFF; text-align: center; }
  h1 { margin: 8px 0; font-size: 22px; color: #010D37; }
  a { display: block; margin: 24px 0 16px; padding: 14px; border-radius: 8px; background: #4960FF; color: #FFFFFF; font-weight: 600; text-decoration: none; }
  small { color: #626363; }
</style>
<main>
  <svg width="56" height="56" viewBox="0 0 24 24" fill="none" stroke="#4900FF" stroke-width="2" aria-hidden="true"><circle cx="12" cy="12" r="10"/><circle cx="12" cy="12" r="5.5"/></svg>
  <h1>${escapeHtml(heading)}</h1>
  <p>${escapeHtml(description)}</p>
  <a href="${escapeHtml(APP_SCHEME + appPath)}">Open in Rotunda</a>
  <small>${escapeHtml(footnote)}</small>
</main>
</html>`);
}
