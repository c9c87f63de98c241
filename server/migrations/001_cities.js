export async function up(knex) {
  await knex.raw(`
    CREATE EXTENSION IF NOT EXISTS btree_gist;
    CREATE EXTENSION IF NOT EXISTS pg_trgm;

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
    CREATE INDEX cities_location_index ON cities (lat, lon);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE cities');
}
