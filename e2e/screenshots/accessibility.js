import { expect } from '@playwright/test';
import { sizes } from '../../src/global/theme.js';

/** Runs in the page: describes each displayed control that lacks a role, a name or target size. */
function findControlViolations(minTargetSize) {
  const controlSelector = 'button, input, textarea, [tabindex="0"], [role="slider"]';

  function getName(control) {
    return (control.getAttribute('aria-label') ?? control.innerText).replace(/\s+/g, ' ').trim();
  }

  function listViolations(control) {
    const { offsetWidth: width, offsetHeight: height } = control;
    return [
      !control.matches('button, input, textarea, [role]') && 'no role',
      // An icon is a private-use character, which a screen reader cannot pronounce.
      !/[^\p{Private_Use}\s]/u.test(getName(control)) && 'no name',
      Math.min(width, height) < minTargetSize && `a target of ${width}×${height}`,
    ]
      .filter(Boolean)
      .map((violation) => `<${control.localName}> "${getName(control)}" has ${violation}`);
  }

  return [...document.querySelectorAll(controlSelector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap(listViolations);
}

/** A soft assertion, so that one run reports the violations of every screen. */
export async function expectAccessibleControls(page, screenName) {
  const violations = await page.evaluate(findControlViolations, sizes.touchTarget);
  expect.soft(violations, `inaccessible controls in ${screenName}`).toEqual([]);
}
