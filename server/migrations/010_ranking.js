export async function up(knex) {
  await knex.raw(`
    CREATE INDEX users_level_ranking_index ON users (level, points, win_count, id)
      WHERE status = 'active';
    CREATE INDEX users_city_ranking_index ON users (city_id, points, win_count, id)
      WHERE status = 'active';

    -- The number of active players with each (points, win_count), so that a rank is a sum over
    -- distinct totals instead of a count of players. ranking_group is 'all', a level or a city id.
    CREATE TABLE ranking_counts (
      ranking_group text COLLATE "C" NOT NULL,
      points integer NOT NULL,
      win_count integer NOT NULL,
      player_count integer NOT NULL,
      PRIMARY KEY (ranking_group, points, win_count) INCLUDE (player_count)
    );

    -- Ranking queries are index-only scans, which need a current visibility map.
    ALTER TABLE ranking_counts SET (autovacuum_vacuum_scale_factor = 0.005);
    ALTER TABLE users SET (autovacuum_vacuum_scale_factor = 0.005);

    CREATE TYPE ranking_change AS
      (level text, city_id integer, points integer, win_count integer, delta integer);

    CREATE FUNCTION update_ranking_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      changes ranking_change[];
    BEGIN
      changes := ARRAY(
        SELECT (level, city_id, points, win_count, 1)::ranking_change
        FROM new_users WHERE status = 'active');
      IF TG_OP = 'UPDATE' THEN
        changes := changes || ARRAY(
          SELECT (level, city_id, points, win_count, -1)::ranking_change
          FROM old_users WHERE status = 'active');
      END IF;

      -- One sorted upsert per statement locks rows in a fixed order, which prevents deadlocks.
      INSERT INTO ranking_counts (ranking_group, points, win_count, player_count)
      SELECT ranking_group, points, win_count, sum(delta)
      FROM unnest(changes), unnest(ARRAY['all', level, city_id::text]) AS ranking_group
      WHERE ranking_group IS NOT NULL
      GROUP BY ranking_group, points, win_count
      HAVING sum(delta) <> 0
      ORDER BY ranking_group, points, win_count
      ON CONFLICT (ranking_group, points, win_count)
        DO UPDATE SET player_count = ranking_counts.player_count + excluded.player_count;
      RETURN NULL;
    END $$;

    -- There is no DELETE trigger: a deleted account keeps its row, with status 'deleted'.
    CREATE TRIGGER users_insert_ranking_trigger AFTER INSERT ON users
      REFERENCING NEW TABLE AS new_users
      FOR EACH STATEMENT EXECUTE FUNCTION update_ranking_counts();
    CREATE TRIGGER users_update_ranking_trigger AFTER UPDATE ON users
      REFERENCING OLD TABLE AS old_users NEW TABLE AS new_users
      FOR EACH STATEMENT EXECUTE FUNCTION update_ranking_counts();
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP FUNCTION update_ranking_counts CASCADE;
    DROP TYPE ranking_change;
    DROP TABLE ranking_counts;
    DROP INDEX users_level_ranking_index, users_city_ranking_index;
    ALTER TABLE users RESET (autovacuum_vacuum_scale_factor);
  `);
}
