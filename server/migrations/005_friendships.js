export async function up(knex) {
  await knex.raw(`
    -- One row per direction, so that the friends of a player are one index range.
    CREATE TABLE friendships (
      user_id uuid NOT NULL REFERENCES users,
      friend_id uuid NOT NULL REFERENCES users,
      requested_by uuid NOT NULL,
      state text NOT NULL CHECK (state IN ('pending', 'accepted')),
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, friend_id),
      CHECK (user_id <> friend_id)
    );

    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users,
      blocked_id uuid NOT NULL REFERENCES users,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id),
      CHECK (blocker_id <> blocked_id)
    );
    CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE blocks, friendships');
}
