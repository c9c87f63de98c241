const EMAIL_OR_URL_PATTERN = /\S@\S|:\/\//;
const PHONE_PATTERN = /\(?\+?\d([ .()-]{0,2}\d){8,14}\)?/;
// Emoji, and the bold and strikethrough marks of chat apps.
const DECORATION_PATTERN =
  /[*~\p{Extended_Pictographic}\p{Emoji_Modifier}\p{RI}]|\uFE0F|\u200D|\u20E3/gu;
const LIST_MARKER_PATTERN = /^(\d{1,4}[ºª°.):\- ]+|[-–•·] *)(?=\p{L})/u;
const TRAILING_SEPARATOR_PATTERN = /[-–/ ]{1,8}$/;
const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii)\.?$/i;

export function isNameLike(cell) {
  return /\p{L}.*\p{L}/u.test(cell) && !EMAIL_OR_URL_PATTERN.test(cell);
}

export function hasPhoneNumber(cell) {
  return PHONE_PATTERN.test(cell);
}

function removeDecoration(cell) {
  return cell.replace(DECORATION_PATTERN, ' ').trim();
}

export function hasListMarker(cell) {
  return LIST_MARKER_PATTERN.test(removeDecoration(cell));
}

function removeNonNameText(cell) {
  return removeDecoration(cell)
    .replace(PHONE_PATTERN, ' ')
    .split(' ')
    .filter((word) => word && !EMAIL_OR_URL_PATTERN.test(word))
    .join(' ')
    .replace(LIST_MARKER_PATTERN, '')
    .replace(TRAILING_SEPARATOR_PATTERN, '');
}

/**
 * Turns "3. Gil Paz, Ana ✅ 600 111 222" into "Ana Gil Paz". A cell with no name is returned
 * unchanged, for the preview to show.
 */
export function formatName(cell) {
  const parts = (removeNonNameText(cell) || cell)
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const isSurnameFirst = parts.length === 2 && !NAME_SUFFIX_PATTERN.test(parts[1]);
  return isSurnameFirst ? `${parts[1]} ${parts[0]}` : parts.join(', ');
}
