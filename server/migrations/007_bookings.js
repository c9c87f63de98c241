export async function up(knex) {
  await knex.raw(`
    CREATE TABLE courts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      club_id uuid NOT NULL REFERENCES clubs,
      name text NOT NULL,
      surface text NOT NULL CHECK (surface IN ('clay', 'hard', 'grass', 'carpet')),
      active boolean NOT NULL DEFAULT true,
      open_from text NOT NULL,
      open_to text NOT NULL,
      slot_minutes integer NOT NULL CHECK (slot_minutes BETWEEN 30 AND 120),
      created_at timestamptz NOT NULL
    );
    CREATE INDEX courts_club_index ON courts (club_id);

    CREATE TABLE bookings (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      club_id uuid NOT NULL REFERENCES clubs,
      court_id uuid NOT NULL REFERENCES courts,
      user_id uuid NOT NULL REFERENCES users,
      starts_at timestamptz NOT NULL,
      ends_at timestamptz NOT NULL,
      state text NOT NULL DEFAULT 'booked' CHECK (state IN ('booked', 'cancelled')),
      is_made_with_match boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL,
      EXCLUDE USING gist (court_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
        WHERE (state = 'booked')
    );
    CREATE INDEX bookings_user_index ON bookings (user_id, starts_at, id);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE bookings, courts');
}
