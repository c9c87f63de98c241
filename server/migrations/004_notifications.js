export async function up(knex) {
  await knex.raw(`
    CREATE TABLE notifications (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      type text NOT NULL,
      actor_id uuid REFERENCES users,
      data jsonb NOT NULL,
      created_at timestamptz NOT NULL,
      delivered_at timestamptz,
      read_at timestamptz,
      -- The subject, such as an invitation, no longer waits for the recipient.
      is_answered boolean NOT NULL DEFAULT false
    );
    CREATE INDEX notifications_inbox_index ON notifications (user_id, created_at DESC, id DESC);
    CREATE INDEX notifications_unread_index ON notifications (user_id, created_at DESC)
      INCLUDE (type) WHERE read_at IS NULL;
    CREATE INDEX notifications_actor_index ON notifications (actor_id, type);

    -- The layout that @socket.io/postgres-adapter expects, for payloads too large for NOTIFY.
    CREATE UNLOGGED TABLE socket_io_attachments (
      id bigserial UNIQUE,
      created_at timestamptz DEFAULT now(),
      payload bytea
    );
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE socket_io_attachments, notifications');
}
