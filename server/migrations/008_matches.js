export async function up(knex) {
  await knex.raw(`
    CREATE TABLE matches (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      creator_id uuid NOT NULL REFERENCES users,
      opponent_id uuid REFERENCES users,
      is_open boolean NOT NULL DEFAULT false,
      -- The creator's city and radius when an open match was posted.
      open_city_id integer REFERENCES cities,
      open_radius_km integer,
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
      -- Until then, creator_level is the level that an open match asks for.
      creator_level text,
      opponent_level text,
      accepted_at timestamptz,
      -- An unanswered invitation reads as cancelled from expires_at.
      expires_at timestamptz,
      -- The player who declined or cancelled the match, and when.
      closed_by uuid REFERENCES users,
      closed_at timestamptz,
      idempotency_key text,
      created_at timestamptz NOT NULL,
      CHECK (creator_id <> opponent_id)
    );
    CREATE INDEX matches_creator_index ON matches (creator_id, scheduled_at, id);
    CREATE INDEX matches_opponent_index ON matches (opponent_id, scheduled_at, id);
    CREATE INDEX matches_creator_unsettled_index ON matches (creator_id, scheduled_at, id)
      WHERE state IN ('invited', 'accepted', 'pending_validation', 'disputed');
    CREATE INDEX matches_opponent_unsettled_index ON matches (opponent_id, scheduled_at, id)
      WHERE state IN ('invited', 'accepted', 'pending_validation', 'disputed');
    CREATE INDEX matches_pair_index ON matches (creator_id, opponent_id, scheduled_at, id);
    CREATE INDEX matches_open_index ON matches (open_city_id, creator_level, scheduled_at, id)
      INCLUDE (open_radius_km, creator_id) WHERE is_open AND state = 'invited';
    CREATE UNIQUE INDEX matches_booking_index ON matches (booking_id) WHERE booking_id IS NOT NULL;
    CREATE UNIQUE INDEX matches_idempotency_index ON matches (creator_id, idempotency_key)
      WHERE idempotency_key IS NOT NULL;

    CREATE TABLE match_proposals (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      match_id uuid NOT NULL REFERENCES matches,
      proposed_by uuid NOT NULL REFERENCES users,
      recipient_id uuid NOT NULL REFERENCES users,
      scheduled_at timestamptz NOT NULL,
      place text,
      state text NOT NULL CHECK (state IN ('pending', 'accepted', 'declined', 'withdrawn')),
      created_at timestamptz NOT NULL,
      closed_at timestamptz
    );
    CREATE UNIQUE INDEX match_proposals_pending_index ON match_proposals (match_id)
      WHERE state = 'pending';
    CREATE INDEX match_proposals_sender_index
      ON match_proposals (proposed_by, recipient_id, closed_at);

    CREATE TABLE calendar_links (
      token_hash text PRIMARY KEY,
      entry jsonb NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE calendar_links, match_proposals, matches');
}
