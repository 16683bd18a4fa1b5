import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fastCheck from 'fast-check';
import { filterObscenities } from '../../src/wordFilter/filterObscenities.js';

const PROPERTY_OPTIONS = { seed: 9 };
const ORDINARY_WORDS = `Scunthorpe Penistone Essex Fukuoka Dickens Hitchcock Dick Shiites shiitake
  assess assessment assistant class bass analyst canal cockpit cocktail cumin document titles
  therapist retardant feckless Arsenal sex penis fu FK A55 455 $455 Grüße 東京 ❤️`.split(/\s+/);
const OBSCENE_WORDS = `fuck FUCKING fuuuck f*ck ｆｕｃｋ motherfucker sh!t sh1t shitty bullshit a$$
  asshole bitches wanker dickhead bollocks`.split(/\s+/);

const separatorArbitrary = fastCheck.constantFrom(' ', ', ', '. ', '! ', '\n', '-', '/', ' 👋 ');

function createSentenceArbitrary(words) {
  return fastCheck.array(fastCheck.tuple(fastCheck.constantFrom(...words), separatorArbitrary));
}

test('masks an obscene word and keeps the punctuation around it', () => {
  assert.equal(filterObscenities('Oh, shit! Sorry.'), 'Oh, ****! Sorry.');
});

test('does not join neighbouring words into an obscenity', () => {
  assert.equal(filterObscenities('This hit was a bit chilly'), 'This hit was a bit chilly');
});

test('masks exactly the obscene words of any sentence', () => {
  const sentenceArbitrary = createSentenceArbitrary([...ORDINARY_WORDS, ...OBSCENE_WORDS]);
  const maskWord = (word) => (OBSCENE_WORDS.includes(word) ? '*'.repeat(word.length) : word);

  fastCheck.assert(
    fastCheck.property(sentenceArbitrary, (pairs) => {
      const expected = pairs.map(([word, separator]) => maskWord(word) + separator).join('');
      assert.equal(filterObscenities(pairs.flat().join('')), expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps or masks each code point of any text', () => {
  const fragmentArbitrary = fastCheck.oneof(
    fastCheck.string({ unit: 'binary' }),
    fastCheck.constantFrom(' ', ...OBSCENE_WORDS),
  );

  fastCheck.assert(
    fastCheck.property(fastCheck.string({ unit: fragmentArbitrary }), (text) => {
      const input = [...text];
      const output = [...filterObscenities(text)];
      assert.equal(output.length, input.length);
      assert.ok(
        output.every((codePoint, index) => codePoint === input[index] || codePoint === '*'),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
