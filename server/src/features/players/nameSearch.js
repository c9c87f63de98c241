import { buildPage, decodeCursor } from '../../database/paging.js';
import { buildPrefixCondition } from '../../database/prefixRange.js';
import { queryRow, queryRows } from '../../database/query.js';
import { buildRadiusBindings } from '../../utils/geo.js';
import { normalizeSearchText } from '../../utils/text.js';
import { NEARBY_CITIES_SQL } from '../cities/queries.js';
import { buildListedUserJoin } from './playerSummary.js';
import { buildNotBlockedCondition } from './visibility.js';

// A run of letters, a run of digits, or one other character. Han names have no spaces, so each of
// their characters is a word.
const WORD_PATTERN = /(?:(?!\p{Script=Han})[\p{L}\p{M}])+|\p{N}+|\S/gu;
const WORD_SAMPLE_SIZE = 300;
// The sort distance of every player outside the radius.
const DISTANT_KM = 100_000;
// A radius that holds no city.
const NO_ORIGIN = { lat: 0, lon: 0, radiusKm: 0 };
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const FIRST_SORT_KEY = [-1, '', NIL_UUID];

function splitNameWords(name) {
  return normalizeSearchText(name).match(WORD_PATTERN) ?? [];
}

function escapeLikePattern(text) {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** The value of `users.search_name`. */
export function buildSearchName(displayName) {
  return splitNameWords(displayName).join(' ');
}

/** SQL: the column contains every word of the name. It uses no index, so it suits small sets. */
export function buildNameCondition(columnSql) {
  return `${columnSql} LIKE ALL (:namePatterns)`;
}

/** The bindings of `buildNameCondition`. */
export function buildNameBindings(name) {
  return { namePatterns: splitNameWords(name).map((word) => `%${escapeLikePattern(word)}%`) };
}

/** The word that starts the fewest indexed words, and so gives the shortest index scan. */
async function findRarestWord(db, words) {
  if (words.length === 1) {
    return words[0];
  }
  const { prefix } = await queryRow(
    db,
    `SELECT prefix FROM unnest((SELECT CAST(:words AS text[]))) prefix
     ORDER BY (SELECT count(*) FROM (
       SELECT FROM user_name_words WHERE ${buildPrefixCondition('word', 'prefix')}
       ORDER BY word LIMIT ${WORD_SAMPLE_SIZE}) sample), length(prefix) DESC
     LIMIT 1`,
    { words },
  );
  return prefix;
}

// The subquery hides the prefix from the planner, which would otherwise plan every call again.
const PREFIX_SQL = '(SELECT CAST(:prefix AS text))';

// `previous_word` lists a name once when several of its words have the prefix.
const WORD_MATCH_CONDITION = `${buildPrefixCondition('w.word', PREFIX_SQL)}
  AND w.previous_word < :prefix
  AND ' ' || w.search_name LIKE ALL (:wordPatterns)
  AND w.user_id <> :viewerId AND ${buildNotBlockedCondition('w.user_id', ':viewerId')}`;

// The index scan starts at the row comparison's bound, so that is never below the prefix.
function buildAfterCursorCondition(distanceSql) {
  const isAtCursorDistance = `${distanceSql} = CAST(:afterKm AS float8)`;
  return `${distanceSql} >= CAST(:afterKm AS float8) AND (w.word, w.user_id) > (
    CASE WHEN ${isAtCursorDistance} THEN :afterWord ELSE ${PREFIX_SQL} END,
    CASE WHEN ${isAtCursorDistance} THEN :afterId ELSE uuid '${NIL_UUID}' END)`;
}

const NAME_SEARCH_SQL = `
  WITH nearby_cities AS (${NEARBY_CITIES_SQL}),
  nearby_hits AS (
    SELECT c.distance_km, hit.word, hit.user_id
    FROM (SELECT * FROM nearby_cities ORDER BY distance_km) c
    CROSS JOIN LATERAL (
      SELECT w.word, w.user_id FROM user_name_words w
      WHERE w.city_id = c.id AND ${WORD_MATCH_CONDITION}
        AND ${buildAfterCursorCondition('c.distance_km')}
      ORDER BY w.word, w.user_id LIMIT :rowCount
    ) hit
    ORDER BY c.distance_km, hit.word, hit.user_id LIMIT :rowCount
  ),
  distant_hits AS (
    SELECT ${DISTANT_KM} AS distance_km, w.word, w.user_id FROM user_name_words w
    WHERE coalesce(w.city_id, 0) NOT IN (SELECT id FROM nearby_cities) AND ${WORD_MATCH_CONDITION}
      AND ${buildAfterCursorCondition(DISTANT_KM)}
    ORDER BY w.word, w.user_id LIMIT :rowCount - (SELECT count(*) FROM nearby_hits)
  )
  SELECT u.*, hits.distance_km AS sort_distance_km, hits.word AS sort_word
  FROM (SELECT * FROM nearby_hits UNION ALL SELECT * FROM distant_hits) hits
  ${buildListedUserJoin('hits.user_id')}
  ORDER BY hits.distance_km, hits.word, hits.user_id`;

/**
 * A page of the visible players in whose name each word of `name` starts a word. Those within
 * `origin` (`{ lat, lon, radiusKm }`, optional) come first, nearest first.
 */
export async function searchPlayersByName(db, { viewerId, name, origin, cursor, limit }) {
  const after = decodeCursor(cursor, ['number', 'text', 'uuid', 'text']);
  const words = splitNameWords(name);
  if (words.length === 0) {
    return { items: [], nextCursor: null };
  }
  // The order depends on the scanned word, so the cursor carries it to the later pages.
  const [afterKm, afterWord, afterId, prefix] = after ?? [
    ...FIRST_SORT_KEY,
    await findRarestWord(db, words),
  ];
  const rows = await queryRows(db, NAME_SEARCH_SQL, {
    ...buildRadiusBindings(origin ?? NO_ORIGIN),
    viewerId,
    prefix,
    wordPatterns: words.map((word) => `% ${escapeLikePattern(word)}%`),
    afterKm,
    afterWord,
    afterId,
    rowCount: limit + 1,
  });
  return buildPage(rows, {
    limit,
    getCursorValues: (row) => [row.sortDistanceKm, row.sortWord, row.id, prefix],
  });
}
