const DIALOG_HTML = `
  <p style="max-width: 70vw; overflow-wrap: anywhere; white-space: pre-wrap"></p>
  <form method="dialog"><button>Done</button></form>`;

/** Shows `message` in a dialog, in place of the phone's share sheet. */
async function shareText(message) {
  const dialog = Object.assign(document.createElement('dialog'), {
    innerHTML: DIALOG_HTML,
    ariaLabel: 'Share sheet',
  });
  dialog.querySelector('p').textContent = message;
  document.body.append(dialog);
  dialog.showModal();
  await new Promise((resolve) => dialog.addEventListener('close', resolve));
  dialog.remove();
}

/** Downloads the file, in place of the phone's share sheet. */
async function shareFile({ fileName, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export const previewShareSheet = { shareText, shareFile };
