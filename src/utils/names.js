import i18next from 'i18next';

function splitWords(name) {
  return name.trim().split(/\s+/);
}

export function getPlayerName(player) {
  return player?.displayName ?? i18next.t('common:deletedPlayer');
}

export function getFirstName(player) {
  return player?.displayName ? splitWords(player.displayName)[0] : getPlayerName(player);
}

/** The first code point of the first and last words, in upper case. */
export function getInitials(name) {
  const [firstWord, ...otherWords] = splitWords(name);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
