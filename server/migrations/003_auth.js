export async function up(knex) {
  await knex.raw(`
    CREATE TABLE passkeys (
      id text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      public_key bytea NOT NULL,
      counter bigint NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX passkeys_user_index ON passkeys (user_id);

    CREATE TABLE auth_challenges (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      purpose text NOT NULL CHECK (purpose IN ('registration', 'authentication')),
      challenge text NOT NULL,
      -- The WebAuthn user handle that a registration gives its account.
      auth_subject text NOT NULL,
      recovery_code_hash text,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      token_hash text NOT NULL UNIQUE,
      user_id uuid NOT NULL REFERENCES users,
      last_used_on date NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX sessions_user_index ON sessions (user_id);

    -- The layout that rate-limiter-flexible expects. Counters need not survive a database crash.
    CREATE UNLOGGED TABLE rate_limits (
      key text PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE rate_limits, sessions, auth_challenges, passkeys');
}
