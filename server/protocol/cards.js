import { getLengthError, normalizeLine } from './text.js';

export const JOB_TITLE_LENGTH = { min: 0, max: 60 };
export const COMPANY_LENGTH = { min: 0, max: 60 };
const WEBSITE_LENGTH = { min: 0, max: 200 };

const PHONE_PATTERN = /^(?=(\D*\d){5})[+\d ()./\u2010-\u2015-]{5,30}( ?(x|ext\.?) ?\d{1,6})?$/i;
const WEBSITE_PATTERN = /^https?:\/\/[^\s/\\?#@:.]+(\.[^\s/\\?#@:.]+)+(:\d+)?([/?#]\S*)?$/;
const SCHEME_PATTERN = /^[a-z]+:\/\//i;

/** An address book adds invisible direction marks to a copied number. */
function normalizePhone(phone) {
  return normalizeLine(phone.normalize('NFKC').replace(/\p{Cf}/gu, ''));
}

/** Android opens a link only when its scheme is lower case. */
function normalizeWebsite(website) {
  const address = normalizeLine(website);
  if (address === '') return '';
  if (!SCHEME_PATTERN.test(address)) return `https://${address}`;
  return address.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
}

/** Returns the editable fields of a card as they are stored. */
export function normalizeCard({ jobTitle = '', company = '', phone = '', website = '' }) {
  return {
    jobTitle: normalizeLine(jobTitle),
    company: normalizeLine(company),
    phone: normalizePhone(phone),
    website: normalizeWebsite(website),
  };
}

/** Returns a message for the user, or null, for each editable field. Every field is optional. */
export function getCardErrors(card) {
  const { jobTitle, company, phone, website } = normalizeCard(card);
  const isPhoneValid = phone === '' || PHONE_PATTERN.test(phone);
  const isWebsiteValid = website === '' || WEBSITE_PATTERN.test(website);
  return {
    jobTitle: getLengthError(jobTitle, JOB_TITLE_LENGTH, 'Your job title'),
    company: getLengthError(company, COMPANY_LENGTH, 'Your organisation'),
    phone: isPhoneValid ? null : 'Enter a phone number, like +44 20 7946 0123.',
    website: isWebsiteValid
      ? getLengthError(website, WEBSITE_LENGTH, 'The web address')
      : 'Enter a web address, like example.com/ana.',
  };
}
