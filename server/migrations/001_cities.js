import { readFileSync } from 'node:fs';
import { toCityKey } from '../src/features/cities/cityText.js';

function readCities() {
  const text = readFileSync(new URL('../data/cities.tsv', import.meta.url), 'utf8');
  const [columns, ...rows] = text
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  return rows.map((cells) => {
    const city = Object.fromEntries(columns.map((column, index) => [column, cells[index]]));
    const names = [city.name, city.name_es, city.name_en, ...city.aliases.split('|')];
    return { ...city, id: city.geoname_id, keys: [...new Set(names.map(toCityKey))] };
  });
}

export async function up(knex) {
  await knex.raw(`
    CREATE EXTENSION IF NOT EXISTS btree_gist;

    CREATE TABLE cities (
      id integer PRIMARY KEY,
      name text NOT NULL,
      name_es text NOT NULL,
      name_en text NOT NULL,
      region text NOT NULL,
      country_code text NOT NULL,
      population integer NOT NULL,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      time_zone text NOT NULL
    );
    CREATE INDEX cities_location_index ON cities (lat, lon) INCLUDE (id);

    -- Every name and alias of a city, with no case, accents, spaces or punctuation.
    CREATE TABLE city_names (
      key text COLLATE "C" NOT NULL,
      city_id integer NOT NULL REFERENCES cities,
      population integer NOT NULL,
      time_zone text NOT NULL,
      PRIMARY KEY (key, city_id) INCLUDE (population, time_zone)
    );

    -- The haversine formula, written with cosines: squaring a tiny sine raises an underflow error.
    CREATE FUNCTION distance_km(lat1 float8, lon1 float8, lat2 float8, lon2 float8) RETURNS float8
      LANGUAGE sql IMMUTABLE PARALLEL SAFE
      RETURN CASE WHEN lat1 IS NOT NULL AND lat2 IS NOT NULL THEN 2 * 6371 * asin(least(1, sqrt(
        (1 - cos(radians(lat2 - lat1))
          + cos(radians(lat1)) * cos(radians(lat2)) * (1 - cos(radians(lon2 - lon1)))) / 2
      ))) END;
  `);

  const cities = readCities();
  const names = cities.flatMap(({ id, keys }) => keys.filter(Boolean).map((key) => ({ id, key })));
  await knex.raw('INSERT INTO cities SELECT * FROM json_populate_recordset(NULL::cities, ?)', [
    JSON.stringify(cities),
  ]);
  await knex.raw(
    `INSERT INTO city_names
     SELECT n.key, c.id, c.population, c.time_zone
     FROM json_to_recordset(?) AS n (id integer, key text) JOIN cities c USING (id)
     ORDER BY n.key`,
    [JSON.stringify(names)],
  );
  await knex.raw('ANALYZE cities, city_names');
}

export async function down(knex) {
  await knex.raw('DROP TABLE city_names, cities; DROP FUNCTION distance_km');
}
