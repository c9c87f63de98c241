export async function up(knex) {
  await knex.raw(`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      auth_subject text UNIQUE,
      recovery_code_hash text,
      -- 'new' is an account with no profile yet. Only 'active' accounts are visible to others.
      status text NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'active', 'suspended', 'deleted')),
      display_name text,
      search_name text,
      description text NOT NULL DEFAULT '',
      city text,
      city_id integer REFERENCES cities,
      country_code text,
      lat double precision,
      lon double precision,
      time_zone text NOT NULL DEFAULT 'UTC',
      radius_km integer NOT NULL DEFAULT 25,
      racquet text CHECK (racquet IN ('power', 'control', 'spin', 'all_round', 'other')),
      surface text CHECK (surface IN ('clay', 'hard', 'grass', 'carpet', 'any')),
      level text CHECK (level IN ('amateur', 'semi_pro', 'pro')),
      availability jsonb NOT NULL DEFAULT '[]',
      -- Minutes of the week at which a 60-minute match can start.
      match_start_minutes int4multirange NOT NULL DEFAULT '{}',
      points integer NOT NULL DEFAULT 0,
      match_count integer NOT NULL DEFAULT 0,
      win_count integer NOT NULL DEFAULT 0,
      locale text NOT NULL DEFAULT 'en' CHECK (locale IN ('en', 'es')),
      push_token text,
      muted_notification_categories text[] NOT NULL DEFAULT '{}',
      last_active_on date NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE UNIQUE INDEX users_recovery_code_index ON users (recovery_code_hash)
      WHERE recovery_code_hash IS NOT NULL;
    CREATE INDEX users_opponent_search_index ON users (city_id, level, last_active_on DESC, id DESC)
      INCLUDE (match_start_minutes) WHERE status = 'active';
    CREATE INDEX users_inactive_index ON users (id) WHERE status <> 'active';

    -- The match_start_minutes of the players of a city and level, so that an overlap search skips
    -- the cities where nobody is free. Minutes are never removed: a stale one only costs a scan.
    CREATE TABLE city_availability (
      city_id integer NOT NULL,
      level text NOT NULL,
      -- Minutes of at least one player.
      any_minutes int4multirange NOT NULL,
      -- Minutes of at least two players, for a search by a player who is one of them.
      shared_minutes int4multirange NOT NULL DEFAULT '{}',
      PRIMARY KEY (city_id, level)
    );

    CREATE FUNCTION extend_city_availability() RETURNS trigger LANGUAGE plpgsql AS $$
    DECLARE
      added_minutes int4multirange := NEW.match_start_minutes;
    BEGIN
      IF (OLD.city_id, OLD.level) = (NEW.city_id, NEW.level) THEN
        added_minutes := added_minutes - OLD.match_start_minutes;
      END IF;
      INSERT INTO city_availability AS stored (city_id, level, any_minutes)
      SELECT NEW.city_id, NEW.level, added_minutes
      WHERE NOT EXISTS (
        SELECT FROM city_availability
        WHERE city_id = NEW.city_id AND level = NEW.level AND shared_minutes @> added_minutes)
      ON CONFLICT (city_id, level) DO UPDATE SET
        any_minutes = stored.any_minutes + added_minutes,
        shared_minutes = stored.shared_minutes + stored.any_minutes * added_minutes;
      RETURN NULL;
    END $$;
    CREATE TRIGGER users_city_availability_trigger
      AFTER INSERT OR UPDATE OF city_id, level, match_start_minutes ON users
      FOR EACH ROW WHEN (NEW.city_id IS NOT NULL AND NEW.level IS NOT NULL)
      EXECUTE FUNCTION extend_city_availability();

    -- One row for each word of an active player's name, so that a word prefix is one index range.
    CREATE TABLE user_name_words (
      word text COLLATE "C" NOT NULL,
      user_id uuid NOT NULL,
      city_id integer,
      -- The word of the same name that sorts before this one, or ''.
      previous_word text COLLATE "C" NOT NULL,
      search_name text NOT NULL,
      PRIMARY KEY (word, user_id) INCLUDE (city_id, previous_word, search_name)
    );
    CREATE INDEX user_name_words_city_index ON user_name_words (city_id, word, user_id)
      INCLUDE (previous_word, search_name);

    CREATE FUNCTION index_user_name() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF OLD.status = 'active' THEN
        DELETE FROM user_name_words
        WHERE word = ANY (string_to_array(OLD.search_name, ' ')) AND user_id = OLD.id;
      END IF;
      IF NEW.status = 'active' THEN
        INSERT INTO user_name_words (word, user_id, city_id, previous_word, search_name)
        SELECT word, NEW.id, NEW.city_id, lag(word, 1, '') OVER (ORDER BY word COLLATE "C"),
          NEW.search_name
        FROM (SELECT DISTINCT string_to_table(NEW.search_name, ' ') AS word) words;
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER users_index_name
      AFTER INSERT OR DELETE OR UPDATE OF search_name, city_id, status ON users
      FOR EACH ROW EXECUTE FUNCTION index_user_name();
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP TABLE user_name_words, city_availability, users;
    DROP FUNCTION index_user_name, extend_city_availability;
  `);
}
