import { InvalidArgumentError } from 'commander';
import { getEmailError, normalizeEmail } from '#protocol/text.js';

const DOMAIN_PATTERN = /^([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]+$/u;

export function parseEmailOption(text) {
  if (getEmailError(text)) {
    throw new InvalidArgumentError('Expected an address such as ana@example.com.');
  }
  return normalizeEmail(text);
}

/** Creates a parser that accepts one of `choices` in any case. */
export function createChoiceParser(choices) {
  return (text) => {
    const choice = text.trim().toLowerCase();
    if (!choices.includes(choice)) {
      throw new InvalidArgumentError(`Expected one of ${choices.join(', ')}.`);
    }
    return choice;
  };
}

/** Adds the domains in `text` to those of the option's previous values. */
export function parseDomainsOption(text, previousDomains = []) {
  const domains = text
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map((domain) => domain.replace(/^@/, ''));
  if (domains.length === 0 || !domains.every((domain) => DOMAIN_PATTERN.test(domain))) {
    throw new InvalidArgumentError('Expected domains such as example.com,example.org.');
  }
  return [...new Set([...previousDomains, ...domains])];
}
