export async function up(knex) {
  await knex.raw(`
    CREATE TABLE courts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      club_id uuid NOT NULL REFERENCES clubs,
      -- Courts are listed in the order in which they were added.
      sort_order integer GENERATED ALWAYS AS IDENTITY,
      name text NOT NULL,
      surface text NOT NULL CHECK (surface IN ('clay', 'hard', 'grass', 'carpet')),
      active boolean NOT NULL DEFAULT true,
      -- Wall-clock 'HH:MM' in the club's time zone; open_to may be '24:00'.
      open_from text NOT NULL,
      open_to text NOT NULL,
      slot_minutes integer NOT NULL CHECK (slot_minutes BETWEEN 30 AND 120),
      created_at timestamptz NOT NULL
    );
    CREATE INDEX courts_club_index ON courts (club_id, sort_order);

    CREATE TABLE bookings (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      club_id uuid NOT NULL REFERENCES clubs,
      court_id uuid NOT NULL REFERENCES courts,
      user_id uuid NOT NULL REFERENCES users,
      starts_at timestamptz NOT NULL,
      ends_at timestamptz NOT NULL,
      state text NOT NULL DEFAULT 'booked' CHECK (state IN ('booked', 'cancelled')),
      is_made_with_match boolean NOT NULL DEFAULT false,
      -- Set only when the club cancels the booking.
      cancellation_reason text,
      reminded_at timestamptz,
      created_at timestamptz NOT NULL,
      EXCLUDE USING gist (court_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
        WHERE (state = 'booked')
    );
    CREATE INDEX bookings_user_index ON bookings (user_id, starts_at, id);

    -- A closure has one period, or one period a week through repeat_until.
    CREATE TABLE closures (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      club_id uuid NOT NULL REFERENCES clubs,
      court_ids uuid[] NOT NULL,
      label text NOT NULL,
      repeat_until date,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE closure_periods (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      closure_id uuid NOT NULL REFERENCES closures ON DELETE CASCADE,
      club_id uuid NOT NULL REFERENCES clubs,
      starts_at timestamptz NOT NULL,
      ends_at timestamptz NOT NULL
    );
    CREATE INDEX closure_periods_closure_index ON closure_periods (closure_id);
    CREATE INDEX closure_periods_range_index ON closure_periods
      USING gist (club_id, tstzrange(starts_at, ends_at));
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE closure_periods, closures, bookings, courts');
}
