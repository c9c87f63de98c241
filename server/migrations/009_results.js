export async function up(knex) {
  await knex.raw(`
    CREATE TABLE match_results (
      match_id uuid PRIMARY KEY REFERENCES matches,
      result_version integer NOT NULL,
      sets jsonb,
      winner_id uuid REFERENCES users,
      submitted_by uuid REFERENCES users,
      submitted_at timestamptz,
      dispute_reason text,
      validated_at timestamptz
    );

    -- One row per player of a validated match.
    CREATE TABLE player_results (
      user_id uuid NOT NULL REFERENCES users,
      match_id uuid NOT NULL REFERENCES matches,
      opponent_id uuid NOT NULL REFERENCES users,
      scheduled_at timestamptz NOT NULL,
      validated_at timestamptz NOT NULL,
      is_win boolean NOT NULL,
      points integer NOT NULL,
      PRIMARY KEY (match_id, user_id)
    );
    CREATE INDEX player_results_history_index ON player_results (user_id, scheduled_at, match_id);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE player_results, match_results');
}
