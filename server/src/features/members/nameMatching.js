import { normalizeSearchText } from '../../utils/text.js';
import { buildSearchName } from '../players/nameSearch.js';

const MIN_MATCHING_WORDS = 2;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/** Splits text into lower-case, unaccented words. "O'Connor" is one word, "Jean-Luc" two. */
export function extractWords(text) {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

/** Groups the indexes of `searchNames` by their sorted words, to compare namesakes once. */
function groupNamesakes(searchNames) {
  const groupsByKey = new Map();
  searchNames.forEach((searchName, index) => {
    const words = (searchName.match(WORD_PATTERN) ?? []).sort();
    const key = words.join(' ');
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { words, indexes: [] });
    }
    groupsByKey.get(key).indexes.push(index);
  });
  return [...groupsByKey.values()].filter((group) => group.words.length >= MIN_MATCHING_WORDS);
}

/** Builds a trie in which the path to a group is its sorted words. */
function buildWordTrie(groups) {
  const root = {};
  for (const group of groups) {
    let node = root;
    for (const word of group.words) {
      node.children ??= new Map();
      if (!node.children.has(word)) {
        node.children.set(word, {});
      }
      node = node.children.get(word);
    }
    node.group = group;
  }
  return root;
}

/** Returns the groups of `trie` whose words are all among the sorted `words`. */
function findContainedGroups(trie, words) {
  const reachedNodes = new Set([trie]);
  for (const word of words) {
    for (const node of [...reachedNodes]) {
      if (node.children?.has(word)) {
        reachedNodes.add(node.children.get(word));
      }
    }
  }
  return [...reachedNodes].map((node) => node.group).filter(Boolean);
}

/**
 * Two names match when the longer contains every word of the shorter, which has two or more,
 * regardless of case, accents and word order. Both lists hold results of buildSearchName.
 *
 * @returns {number[][]} For each name, the lowest `limit` indexes of the matching candidates.
 */
export function findNameMatches({ searchNames, candidateSearchNames, limit }) {
  const groups = groupNamesakes(searchNames);
  const candidateGroups = groupNamesakes(candidateSearchNames);

  const candidateTrie = buildWordTrie(candidateGroups);
  const matchesByGroup = new Map(
    groups.map((group) => [group, new Set(findContainedGroups(candidateTrie, group.words))]),
  );
  const nameTrie = buildWordTrie(groups);
  for (const candidateGroup of candidateGroups) {
    for (const group of findContainedGroups(nameTrie, candidateGroup.words)) {
      matchesByGroup.get(group).add(candidateGroup);
    }
  }

  const matches = searchNames.map(() => []);
  for (const [group, matchingGroups] of matchesByGroup) {
    const candidateIndexes = [...matchingGroups]
      .flatMap((matchingGroup) => matchingGroup.indexes.slice(0, limit))
      .sort((first, second) => first - second)
      .slice(0, limit);
    for (const index of group.indexes) {
      matches[index] = candidateIndexes;
    }
  }
  return matches;
}

export function isNameMatch(name, otherName) {
  const [matches] = findNameMatches({
    searchNames: [buildSearchName(name)],
    candidateSearchNames: [buildSearchName(otherName)],
    limit: 1,
  });
  return matches.length > 0;
}

/** For each list of matches, returns its only match if no other list has it, and otherwise null. */
export function findExclusiveMatches(matchLists) {
  const occurrenceCounts = new Map();
  for (const match of matchLists.flat()) {
    occurrenceCounts.set(match, (occurrenceCounts.get(match) ?? 0) + 1);
  }
  return matchLists.map((matches) =>
    matches.length === 1 && occurrenceCounts.get(matches[0]) === 1 ? matches[0] : null,
  );
}
