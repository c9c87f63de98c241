export async function up(knex) {
  await knex.raw(`
    CREATE TABLE comments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      -- Comments are listed in the order in which they were stored.
      sequence_number integer GENERATED ALWAYS AS IDENTITY,
      match_id uuid NOT NULL REFERENCES matches,
      author_id uuid NOT NULL REFERENCES users,
      text text NOT NULL,
      idempotency_key text,
      created_at timestamptz NOT NULL,
      UNIQUE (author_id, match_id, idempotency_key)
    );
    CREATE INDEX comments_match_index ON comments (match_id, sequence_number);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE comments');
}
