import { DataSet, RegExpMatcher, englishDataset, englishRecommendedTransformers } from 'obscenity';

/** Entries of the dataset that are also clinical terms, names or everyday words. */
const ORDINARY_ENTRIES = new Set(
  `abo anal anus bestiality boob chink cum dyke ejaculate hooker incest negro orgasm penis prick rape
   scat semen sex spastic tit vagina`.split(/\s+/),
);

/** Ordinary words, names, abbreviations, and numbers or codes such as "A55", that match an entry. */
const ORDINARY_WORD_PATTERNS = [
  /^(assess|assts?|bastardy|dickers?|dicky|fagins?|retard(ers?|ing)|shiites?)$/i,
  /^Dick$/,
  /^(fka?|fks|fu|prn)$/i,
  /^\D?\d+\D?$/,
];

/** What may precede and follow an entry in an obscene word. */
const PREFIX_PATTERN = /^(bat|bull|cluster|dip|dumb|horse|jack|mother)?$/i;
const SUFFIX_PATTERN =
  /^(t?(ed|er|ing?|y)|k+|t+|[aeo]|bag|face|got|head|hole|off|wit|you)?(e?s|z)?$/i;

/** Letters and digits, with the symbols that replace letters, as in "sh!t". */
const WORD_PATTERN = /[\p{L}\p{M}\p{N}@$]+(?:[!*][\p{L}\p{M}\p{N}@$]+)*/gu;

const matcher = new RegExpMatcher({
  ...new DataSet()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => ORDINARY_ENTRIES.has(metadata.originalWord))
    .build(),
  ...englishRecommendedTransformers,
});

/** The matcher also finds entries inside words such as "cockpit", so the rest must be affixes. */
function isObscene(word) {
  if (ORDINARY_WORD_PATTERNS.some((pattern) => pattern.test(word))) return false;
  return matcher
    .getAllMatches(word)
    .some(
      ({ startIndex, endIndex }) =>
        PREFIX_PATTERN.test(word.slice(0, startIndex)) &&
        SUFFIX_PATTERN.test(word.slice(endIndex + 1)),
    );
}

/** Replaces each code point of an obscene English word with an asterisk. */
export function filterObscenities(text) {
  return text.replace(WORD_PATTERN, (word) => (isObscene(word) ? word.replace(/./gu, '*') : word));
}
