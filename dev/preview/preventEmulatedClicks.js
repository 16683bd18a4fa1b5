const CONTROL_SELECTOR = 'a, button, input, textarea, [tabindex]';

/**
 * A browser follows a touch with a click on whatever is then under the finger, such as the backdrop
 * of the sheet that a tap on the scene has opened. Phones send no such click.
 */
export function preventEmulatedClicks() {
  window.addEventListener(
    'touchend',
    (event) => {
      if (event.cancelable && !event.target.closest(CONTROL_SELECTOR)) event.preventDefault();
    },
    { capture: true },
  );
}
