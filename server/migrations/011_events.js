export async function up(knex) {
  await knex.raw(`
    CREATE EXTENSION IF NOT EXISTS unaccent;

    CREATE TABLE events (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      club_id uuid NOT NULL REFERENCES clubs,
      kind text NOT NULL CHECK (kind IN ('tournament', 'clinic', 'event')),
      title text NOT NULL,
      description text NOT NULL DEFAULT '',
      search_text text NOT NULL,
      -- A normalized copy of clubs.name, so that a text search joins no club.
      club_search_name text NOT NULL,
      starts_at timestamptz NOT NULL,
      ends_at timestamptz CHECK (ends_at > starts_at),
      -- ends_at, or the club-local midnight after starts_at when ends_at is null.
      listed_until timestamptz NOT NULL,
      has_own_location boolean NOT NULL DEFAULT false,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      -- The 1° square that holds the event, numbered as in listGridCells.
      grid_cell integer GENERATED ALWAYS AS (floor(lat) * 1000 + floor(lon)) STORED,
      own_address text NOT NULL DEFAULT '',
      signup_url text,
      is_cancelled boolean NOT NULL DEFAULT false,
      idempotency_key text,
      created_at timestamptz NOT NULL,
      UNIQUE (club_id, idempotency_key)
    );
    CREATE INDEX events_cell_start_index ON events (grid_cell, starts_at, id);
    CREATE INDEX events_cell_listed_index ON events (grid_cell, listed_until);
    CREATE INDEX events_running_index ON events
      USING gist (grid_cell, tstzrange(starts_at, listed_until));
    CREATE INDEX events_club_start_index ON events (club_id, starts_at, id);
    CREATE INDEX events_club_listed_index ON events (club_id, listed_until);
    CREATE INDEX clubs_map_index ON clubs (lat, lon);

    -- Events copy their club's coordinates so that one index serves the radius search.
    CREATE FUNCTION copy_club_location_to_events() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE events SET lat = NEW.lat, lon = NEW.lon
      WHERE club_id = NEW.id AND NOT has_own_location;
      RETURN NULL;
    END $$;
    CREATE TRIGGER clubs_location_trigger AFTER UPDATE OF lat, lon ON clubs
      FOR EACH ROW EXECUTE FUNCTION copy_club_location_to_events();

    CREATE FUNCTION set_event_club_name() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      SELECT lower(unaccent(name)) INTO NEW.club_search_name FROM clubs WHERE id = NEW.club_id;
      RETURN NEW;
    END $$;
    CREATE TRIGGER events_club_name_trigger BEFORE INSERT ON events
      FOR EACH ROW EXECUTE FUNCTION set_event_club_name();

    CREATE FUNCTION copy_club_name_to_events() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE events SET club_search_name = lower(unaccent(NEW.name)) WHERE club_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER clubs_name_trigger AFTER UPDATE OF name ON clubs
      FOR EACH ROW EXECUTE FUNCTION copy_club_name_to_events();

    CREATE TABLE event_saves (
      event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      -- The starts_at value that the last reminder announced.
      reminded_starts_at timestamptz,
      PRIMARY KEY (event_id, user_id)
    );
    CREATE INDEX event_saves_user_index ON event_saves (user_id, event_id);

    -- The local date of each player's latest notification about new nearby events.
    CREATE TABLE event_digests (
      user_id uuid PRIMARY KEY REFERENCES users,
      sent_on date NOT NULL
    );
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP FUNCTION copy_club_location_to_events, copy_club_name_to_events, set_event_club_name CASCADE;
    DROP INDEX clubs_map_index;
    DROP TABLE event_digests, event_saves, events;
  `);
}
