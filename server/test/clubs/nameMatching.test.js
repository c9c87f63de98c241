import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findNameMatches, isNameMatch } from '../../src/features/members/nameMatching.js';

for (const [name, otherName, isExpectedToMatch] of [
  ['Álvaro Muñoz Peña', 'Álvaro Muñoz', true],
  ['Álvaro Muñoz', 'Álvaro Muñoz Peña', true],
  ['MUNOZ alvaro', 'Álvaro Muñoz', true],
  ['Jean-Luc Prévost', 'Jean Luc Prevost', true],
  ['Seán O’Connor', "Sean O'Connor", true],
  ['Álvaro Muñoz Peña', 'Álvaro Muñoz Gil', false],
  ['Álvaro Muñoz', 'Álvaro', false],
  ['Ana Gil', 'Mariana Gil', false],
  ['Ana García García', 'Ana García López', false],
]) {
  test(`"${name}" ${isExpectedToMatch ? 'matches' : 'does not match'} "${otherName}"`, () => {
    assert.equal(isNameMatch(name, otherName), isExpectedToMatch);
  });
}

function containsWords(words, shorterWords) {
  const countWord = (list, word) => list.filter((item) => item === word).length;
  return (
    shorterWords.length >= 2 &&
    shorterWords.every((word) => countWord(shorterWords, word) <= countWord(words, word))
  );
}

test('findNameMatches returns the same indexes as a pairwise comparison', () => {
  const limit = 3;
  const wordLists = fc.array(
    fc.array(fc.constantFrom('ana', 'gil', 'paz', 'rey', 'sol'), { minLength: 1, maxLength: 5 }),
  );
  const joinWords = (words) => words.join(' ');

  const property = fc.property(wordLists, wordLists, (names, candidates) => {
    const expectedIndexes = names.map((words) =>
      [...candidates.keys()]
        .filter(
          (index) =>
            containsWords(words, candidates[index]) || containsWords(candidates[index], words),
        )
        .slice(0, limit),
    );
    const indexes = findNameMatches({
      searchNames: names.map(joinWords),
      candidateSearchNames: candidates.map(joinWords),
      limit,
    });
    assert.deepEqual(indexes, expectedIndexes);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
