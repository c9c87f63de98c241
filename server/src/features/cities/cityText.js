import { memoize } from '../../utils/memoize.js';
import { normalizeSearchText } from '../../utils/text.js';

const COUNTRY_ABBREVIATIONS = { US: 'usa eeuu ee uu', GB: 'uk', AE: 'uae' };
const FILLER_WORDS = new Set(['comunidad', 'provincia', 'region', 'de', 'del', 'of', 'the', 'y']);
// Comparing word stems lets "Andalucía" and "Cataluña" match "Andalusia" and "Catalonia".
const STEM_LENGTH = 4;

function createCountryNameLookup(locale) {
  const displayNames = new Intl.DisplayNames(locale, { type: 'region' });
  return memoize((countryCode) => displayNames.of(countryCode));
}

const countryNameLookups = { en: createCountryNameLookup('en'), es: createCountryNameLookup('es') };

export function getCountryName(countryCode, locale) {
  return countryNameLookups[locale](countryCode);
}

export function splitWords(text) {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** A city name with no case, accents, spaces or punctuation. */
export function toCityKey(text) {
  return splitWords(text).join('');
}

/** Whether `qualifier`, the text after the city's name, names its region or its country. */
export function matchesQualifier({ region, countryCode }, qualifier) {
  const areaNames = [
    region,
    countryCode,
    getCountryName(countryCode, 'en'),
    getCountryName(countryCode, 'es'),
    COUNTRY_ABBREVIATIONS[countryCode] ?? '',
  ];
  const areaWords = splitWords(areaNames.join(' '));
  return splitWords(qualifier)
    .filter((word) => !FILLER_WORDS.has(word))
    .every((word) => areaWords.some((areaWord) => areaWord.startsWith(word.slice(0, STEM_LENGTH))));
}
