export async function up(knex) {
  await knex.raw(`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      auth_subject text UNIQUE,
      -- 'new' is an account with no profile yet. Only 'active' accounts are visible to others.
      status text NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'active', 'suspended', 'deleted')),
      display_name text,
      search_name text,
      description text NOT NULL DEFAULT '',
      city text,
      city_id integer REFERENCES cities,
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
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE users');
}
