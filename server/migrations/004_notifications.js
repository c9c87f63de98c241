export async function up(knex) {
  await knex.raw(`
    CREATE TABLE notifications (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      type text NOT NULL,
      actor_id uuid REFERENCES users,
      data jsonb NOT NULL,
      created_at timestamptz NOT NULL,
      read_at timestamptz
    );
    CREATE INDEX notifications_inbox_index ON notifications (user_id, created_at DESC, id DESC);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE notifications');
}
