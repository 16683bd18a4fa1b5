const NAME_REPLACEMENT = '[…]';

/**
 * Replaces each of a person's display names and addresses where it stands as whole words, in any case.
 *
 * @param {{ profiles: { displayName: string, email?: string }[] }} person
 */
export function eraseNames(text, { profiles }) {
  const names = profiles
    .flatMap(({ displayName, email }) => [displayName, email])
    .filter(Boolean)
    .sort((first, second) => second.length - first.length);
  if (names.length === 0) return text;
  // Only cased letters continue a word, because scripts such as Chinese have no spaces.
  const wordCharacter = String.raw`[\p{LC}\p{N}]`;
  const namePattern = names.map((name) => RegExp.escape(name)).join('|');
  const pattern = new RegExp(`(?<!${wordCharacter})(${namePattern})(?!${wordCharacter})`, 'giu');
  return text.replace(pattern, NAME_REPLACEMENT);
}
