export async function up(knex) {
  await knex.raw(`
    CREATE TABLE match_results (
      match_id uuid PRIMARY KEY REFERENCES matches,
      -- Incremented by each submission. 0 means that no score was submitted.
      result_version integer NOT NULL,
      sets jsonb,
      winner_id uuid REFERENCES users,
      submitted_by uuid REFERENCES users,
      submitted_at timestamptz,
      dispute_count integer NOT NULL DEFAULT 0,
      dispute_reason text,
      disputed_by uuid REFERENCES users,
      disputed_at timestamptz,
      corrected_sets jsonb,
      not_played_by uuid REFERENCES users,
      not_played_at timestamptz,
      has_deleted_player boolean NOT NULL DEFAULT false,
      validated_at timestamptz,
      validation_source text CHECK (validation_source IN ('opponent', 'timeout', 'operator')),
      winner_points integer NOT NULL DEFAULT 0,
      loser_points integer NOT NULL DEFAULT 0
    );
    CREATE INDEX match_results_dispute_index ON match_results (disputed_at)
      WHERE disputed_at IS NOT NULL;

    -- One row per player of a validated match.
    CREATE TABLE player_results (
      user_id uuid NOT NULL REFERENCES users,
      match_id uuid NOT NULL REFERENCES matches,
      opponent_id uuid NOT NULL REFERENCES users,
      opponent_level text,
      scheduled_at timestamptz NOT NULL,
      validated_at timestamptz NOT NULL,
      is_win boolean NOT NULL,
      points integer NOT NULL,
      set_win_count smallint NOT NULL DEFAULT 0,
      set_loss_count smallint NOT NULL DEFAULT 0,
      tiebreak_win_count smallint NOT NULL DEFAULT 0,
      tiebreak_loss_count smallint NOT NULL DEFAULT 0,
      has_deciding_set boolean NOT NULL DEFAULT false,
      has_lost_first_set boolean NOT NULL DEFAULT false,
      PRIMARY KEY (match_id, user_id)
    );
    CREATE INDEX player_results_history_index ON player_results (user_id, scheduled_at, match_id);
    CREATE INDEX player_results_opponent_index
      ON player_results (user_id, opponent_id, scheduled_at, match_id) INCLUDE (is_win);

    CREATE TABLE user_trophies (
      user_id uuid NOT NULL REFERENCES users,
      code text NOT NULL,
      earned_at timestamptz NOT NULL,
      seen_at timestamptz,
      PRIMARY KEY (user_id, code)
    );

    CREATE TABLE prizes (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      title text NOT NULL,
      description text NOT NULL,
      claim_instructions text NOT NULL,
      points_required integer NOT NULL CHECK (points_required > 0),
      created_at timestamptz NOT NULL,
      retired_at timestamptz
    );

    CREATE TABLE user_prizes (
      user_id uuid NOT NULL REFERENCES users,
      prize_id uuid NOT NULL REFERENCES prizes,
      unlocked_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, prize_id)
    );
    CREATE INDEX user_prizes_prize_index ON user_prizes (prize_id, unlocked_at);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE user_prizes, prizes, user_trophies, player_results, match_results');
}
