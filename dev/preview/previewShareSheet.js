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

export const previewShareSheet = { shareText };
