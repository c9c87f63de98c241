import { memoize } from '../../utils/memoize.js';
import { normalizeSearchText } from '../../utils/text.js';

const COUNTRY_ABBREVIATIONS = { US: 'usa eeuu ee uu', GB: 'uk', AE: 'uae' };
// The city table names regions in English only.
const SPANISH_REGION_NAMES = {
  Andalusia: 'Andalucía',
  Aragon: 'Aragón',
  'Balearic Islands': 'Islas Baleares',
  'Basque Country': 'País Vasco',
  'Canary Islands': 'Islas Canarias',
  'Castille and León': 'Castilla y León',
  'Castille-La Mancha': 'Castilla-La Mancha',
  Catalonia: 'Cataluña',
  Navarre: 'Navarra',
};
const FILLER_WORDS = new Set(['comunidad', 'provincia', 'region', 'de', 'del', 'of', 'the', 'y']);
// Comparing word stems lets "Catalunya" and "Lombardia" match "Catalonia" and "Lombardy".
const STEM_LENGTH = 4;

function createCountryNameLookup(locale) {
  const displayNames = new Intl.DisplayNames(locale, { type: 'region' });
  return memoize((countryCode) => displayNames.of(countryCode));
}

const countryNameLookups = { en: createCountryNameLookup('en'), es: createCountryNameLookup('es') };

export function getCountryName(countryCode, locale) {
  return countryNameLookups[locale](countryCode);
}

export function getRegionName(region, locale) {
  return locale === 'es' ? (SPANISH_REGION_NAMES[region] ?? region) : region;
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
    getRegionName(region, 'es'),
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
