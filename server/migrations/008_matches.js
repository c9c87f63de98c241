export async function up(knex) {
  await knex.raw(`
    CREATE TABLE matches (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      creator_id uuid NOT NULL REFERENCES users,
      opponent_id uuid REFERENCES users,
      is_open boolean NOT NULL DEFAULT false,
      invite_code text UNIQUE,
      scheduled_at timestamptz NOT NULL,
      place text,
      booking_id uuid REFERENCES bookings ON DELETE SET NULL,
      format text NOT NULL CHECK (format IN ('bo3', 'bo5')),
      note text,
      -- 'played' is never stored: an accepted match reads as played from scheduled_at.
      state text NOT NULL CHECK (state IN
        ('invited', 'accepted', 'declined', 'cancelled', 'pending_validation', 'validated', 'disputed')),
      -- The levels at acceptance decide the bonus for a win over a higher level.
      creator_level text,
      opponent_level text,
      accepted_at timestamptz,
      created_at timestamptz NOT NULL,
      CHECK (creator_id <> opponent_id)
    );
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE matches');
}
