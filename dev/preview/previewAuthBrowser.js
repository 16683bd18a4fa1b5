import { SSO_REDIRECT_PATH } from '@rotunda/protocol/sso.js';

const redirectUrl = `${window.location.origin}/${SSO_REDIRECT_PATH}`;

/** Without `allow-scripts`, the app does not start again in the frame at `redirectUrl`. */
const DIALOG_HTML = `
  <form method="dialog"><button>Close browser</button></form>
  <iframe title="Organisation sign-in" sandbox="allow-forms allow-same-origin"
    style="width: 75vw; height: 70vh; border: 0"></iframe>`;

/** Shows `url` in a dialog, in place of the phone's sign-in browser. */
function openAuthorizationUrl(url) {
  const dialog = Object.assign(document.createElement('dialog'), { innerHTML: DIALOG_HTML });
  const frame = Object.assign(dialog.querySelector('iframe'), { src: url });
  frame.addEventListener('load', () => {
    // `contentDocument` is null while the frame shows another origin.
    const frameUrl = frame.contentDocument?.URL;
    if (frameUrl?.startsWith(redirectUrl)) dialog.close(frameUrl);
  });
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue || null);
    });
  });
}

export const previewAuthBrowser = { redirectUrl, openAuthorizationUrl };
