import {
  getCountryName,
  getRegionName,
  matchesQualifier,
  splitWords,
  toCityKey,
} from './cityText.js';
import { findCityById, listCitiesByKeyPrefix } from './queries.js';

const SUGGESTION_COUNT = 8;
// More than the number of cities that share any one name.
const CANDIDATE_COUNT = 50;
const MAX_QUALIFIER_WORD_COUNT = 3;
const POSTAL_CODE_PATTERN = /\b\d{4,6}\b/g;

function toCity(row, locale = 'en') {
  return {
    id: String(row.id),
    name: (locale === 'es' ? row.nameEs : row.nameEn) || row.name,
    region: getRegionName(row.region, locale),
    countryCode: row.countryCode,
    country: getCountryName(row.countryCode, locale),
    lat: row.lat,
    lon: row.lon,
    timeZone: row.timeZone,
  };
}

async function listCitiesByName(db, { name, timeZone, limit = CANDIDATE_COUNT }) {
  const key = toCityKey(name);
  return key ? listCitiesByKeyPrefix(db, { key, timeZone, limit }) : [];
}

/** "Marbella, Málaga": the table has no provinces, but most are named after a city of the region. */
async function filterByProvince(db, { cities, qualifier }) {
  const capitals = await listCitiesByName(db, { name: qualifier });
  return cities.filter((city) =>
    capitals.some(({ isExactMatch, region }) => isExactMatch && region === city.region),
  );
}

async function filterByQualifier(db, { cities, qualifier }) {
  const qualifiedCities = cities.filter((city) => matchesQualifier(city, qualifier));
  return qualifiedCities.length > 0 ? qualifiedCities : filterByProvince(db, { cities, qualifier });
}

function toInexactMatch(city) {
  return { ...city, isExactMatch: false };
}

/** "Valencia, Spain". With an unrecognized qualifier, the name's cities are only suggestions. */
async function searchWithSeparator(db, { name, qualifier, timeZone }) {
  const cities = await listCitiesByName(db, { name, timeZone });
  const qualifiedCities = await filterByQualifier(db, { cities, qualifier });
  return qualifiedCities.length > 0 ? qualifiedCities : cities.map(toInexactMatch);
}

/**
 * "Valencia Spain": reads the last words as the qualifier. With an unrecognized one, as in
 * "Madrid centro", the best city of that name in `timeZone` is only a suggestion.
 */
async function searchWithoutSeparator(db, { text, timeZone }) {
  const words = splitWords(text);
  const minNameLength = Math.max(1, words.length - MAX_QUALIFIER_WORD_COUNT);
  const suggestions = [];
  for (let nameLength = words.length - 1; nameLength >= minNameLength; nameLength -= 1) {
    const name = words.slice(0, nameLength).join(' ');
    const qualifier = words.slice(nameLength).join(' ');
    const candidates = await listCitiesByName(db, { name, timeZone });
    const cities = candidates.filter((city) => city.isExactMatch);
    const qualifiedCities = await filterByQualifier(db, { cities, qualifier });
    if (qualifiedCities.length > 0) {
      return qualifiedCities;
    }
    suggestions.push(...cities.filter((city) => city.timeZone === timeZone));
  }
  return suggestions.slice(0, 1).map(toInexactMatch);
}

async function searchCities(db, { text: typedText, timeZone }) {
  const text = typedText.replace(POSTAL_CODE_PATTERN, '');
  const cities = await listCitiesByName(db, { name: text, timeZone, limit: SUGGESTION_COUNT });
  if (cities.length > 0) {
    return cities;
  }
  const [name, ...qualifierParts] = text.split(/[,(]/);
  return qualifierParts.length > 0
    ? searchWithSeparator(db, { name, qualifier: qualifierParts.join(' '), timeZone })
    : searchWithoutSeparator(db, { text, timeZone });
}

export async function suggestCities({ db }, { query, timeZone, locale }) {
  const rows = await searchCities(db, { text: query, timeZone });
  // A player in Spain who has typed "bar" means Barcelona, not Bar in Montenegro.
  const getZoneRank = (row) => (row.timeZone === timeZone ? 0 : 1);
  return rows
    .toSorted((first, second) => getZoneRank(first) - getZoneRank(second))
    .slice(0, SUGGESTION_COUNT)
    .map((row) => ({ ...toCity(row, locale), isExactMatch: row.isExactMatch }));
}

/** The chosen suggestion (`cityId`), or else the best exact match of the text `city`, or null. */
export async function resolveCity({ db }, { city, cityId, timeZone, locale }) {
  if (cityId) {
    const row = await findCityById(db, { cityId });
    return row && toCity(row, locale);
  }
  const [row] = await searchCities(db, { text: city, timeZone });
  return row?.isExactMatch ? toCity(row, locale) : null;
}
