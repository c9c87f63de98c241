export async function up(knex) {
  await knex.raw(`
    CREATE TABLE comments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      match_id uuid NOT NULL REFERENCES matches,
      author_id uuid NOT NULL REFERENCES users,
      text text NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX comments_match_index ON comments (match_id, created_at, id);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE comments');
}
