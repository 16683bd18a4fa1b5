import { expect } from '@playwright/test';

/** A longer word, such as an email address, may need a line break at any text size. */
const MAX_UNBROKEN_WORD_LENGTH = 12;

/** Runs in the page: describes each displayed text that overflows its parent or breaks a word. */
function findTextViolations(maxWordLength) {
  const tolerance = 2;

  function isOverflowingParent(element) {
    const box = element.getBoundingClientRect();
    const parentBox = element.parentElement.getBoundingClientRect();
    return box.right > parentBox.right + tolerance || box.bottom > parentBox.bottom + tolerance;
  }

  function hasBrokenWord(textNode) {
    return [...textNode.data.matchAll(/[A-Za-z][\w@./']*/g)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      return word.length <= maxWordLength && lineTops.size > 1;
    });
  }

  function listViolations(element) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    return [
      isOverflowingParent(element) && 'overflows its parent',
      textNodes.some(hasBrokenWord) && 'breaks a word',
    ]
      .filter(Boolean)
      .map((violation) => `"${element.textContent}" ${violation}`);
  }

  // react-native-web gives each outermost Text a `dir` attribute.
  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .flatMap(listViolations);
}

/** A soft assertion, so that one run reports the violations of every screen. */
export async function expectLegibleText(page, screenName) {
  const violations = await page.evaluate(findTextViolations, MAX_UNBROKEN_WORD_LENGTH);
  expect.soft(violations, `broken texts in ${screenName}`).toEqual([]);
}
