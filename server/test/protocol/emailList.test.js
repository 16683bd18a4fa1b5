import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fastCheck from 'fast-check';
import { getEmailListError, parseEmailList } from '#protocol/emailList.js';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 300 };
const EXPECTED_EMAILS = ['ana@example.com', 'ben@example.org'];

const TEXTS_BY_FORMAT = {
  commas: 'ana@example.com,ben@example.org,',
  semicolons: 'ana@example.com; ben@example.org;',
  'Windows lines with a byte order mark': '\uFEFFana@example.com\r\n\r\nben@example.org\r\n',
  'spaces and tabs': ' ana@example.com\u00A0\t ben@example.org',
  'upper case': 'Ana@Example.com BEN@EXAMPLE.ORG',
  'display names': 'To: Ana K <ana@example.com>, J.Smith<ben@example.org>',
  'quoted names with commas': '"Kovac, Ana" <ana@example.com>; "Ode, Ben" <ben@example.org>',
  'quoted names with an at sign': '"Ana @ Kestrel" <ana@example.com>, ben@example.org',
  'single quotes': "'ana@example.com'; ‘ben@example.org’",
  'mailto links': 'mailto:ana@example.com?subject=Hi MAILTO:ben%40example.org',
  'a title row and a name column': 'Name\tE-mail\nAna K\tana@example.com\nDr. Ode\tben@example.org',
  'a website column': 'ana@example.com,https://example.com\nben@example.org,www.example.org',
  'quoted CSV cells': '"Name","Email"\n"Kovac, Ana","ana@example.com"\n"Ben","ben@example.org"',
  'a bulleted list': '•ana@example.com\n2. ben@example.org',
  'a sentence': 'Please invite ana@example.com (design) and ben@example.org.',
  'full-width punctuation': 'ana＠example.com，ben@example.org',
};

for (const [format, text] of Object.entries(TEXTS_BY_FORMAT)) {
  test(`parses ${format}`, () => {
    const expected = { emails: EXPECTED_EMAILS, invalidEntries: [], duplicateCount: 0 };

    assert.deepEqual(parseEmailList(text), expected);
  });
}

const INVALID_ENTRIES = [
  'cy@',
  '@example.com',
  'cy@example',
  'cy@@example.com',
  'cy@example..com',
  'cy.@example.com',
  'cy@example.c',
  'cy.example.com',
  'cy@example.comdi@example.com',
];

for (const entry of INVALID_ENTRIES) {
  test(`reports ${entry} as invalid`, () => {
    const expected = { emails: EXPECTED_EMAILS, invalidEntries: [entry], duplicateCount: 0 };

    assert.deepEqual(parseEmailList(`ana@example.com, ${entry}, ben@example.org`), expected);
  });
}

test('keeps an apostrophe and a plus sign inside an address', () => {
  assert.deepEqual(parseEmailList('o’neill+vr@example.ie').emails, ["o'neill+vr@example.ie"]);
});

test('counts an address that repeats in another case as a duplicate', () => {
  assert.equal(parseEmailList('ana@example.com ANA@example.com').duplicateCount, 1);
});

test('names the first invalid entry in the error', () => {
  assert.match(getEmailListError('ana@example.com ben@'), /"ben@"/);
});

test('returns an error for text without an address', () => {
  assert.match(getEmailListError('Name\tEmail'), /at least one/);
});

test('returns an error for more than maxCount addresses', () => {
  assert.match(getEmailListError(EXPECTED_EMAILS.join(), 1), /up to 1 /);
});

test('recovers any addresses from any mix of formats and separators', () => {
  const entryArbitrary = fastCheck.record({
    email: fastCheck.stringMatching(
      /^[a-z0-9]{1,8}([.'+_-][a-z0-9]{1,8})?@([a-z]{1,8}\.){1,2}[a-z]{2,6}$/,
    ),
    template: fastCheck.constantFrom(
      '%',
      '<%>',
      'Ana K <%>',
      '"K, Ana" <%>',
      'mailto:%',
      'Ana\t%',
      '"%"',
    ),
    separator: fastCheck.constantFrom(',', '; ', '\n', '\r\n', '\t', ' '),
    isUpperCase: fastCheck.boolean(),
  });
  const formatEntry = ({ email, template, separator, isUpperCase }) =>
    template.replace('%', isUpperCase ? email.toUpperCase() : email) + separator;

  const property = fastCheck.property(fastCheck.array(entryArbitrary), (entries) => {
    const { emails, invalidEntries } = parseEmailList(entries.map(formatEntry).join(''));
    assert.deepEqual(emails, [...new Set(entries.map(({ email }) => email))]);
    assert.deepEqual(invalidEntries, []);
  });

  fastCheck.assert(property, PROPERTY_OPTIONS);
});

test('returns the same addresses when its own output is parsed again', () => {
  const unit = fastCheck.constantFrom(...'aB@.,"<> \n\'-_?/', 'example.com', 'mailto:', 'www.');
  const property = fastCheck.property(fastCheck.string({ unit, size: 'medium' }), (text) => {
    const { emails } = parseEmailList(text);
    assert.deepEqual(parseEmailList(emails.join('\n')).emails, emails);
  });

  fastCheck.assert(property, PROPERTY_OPTIONS);
});
