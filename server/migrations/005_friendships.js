export async function up(knex) {
  await knex.raw(`
    -- One row per direction, so that the friends of a player are one index range.
    CREATE TABLE friendships (
      user_id uuid NOT NULL REFERENCES users,
      friend_id uuid NOT NULL REFERENCES users,
      -- A copy of users.search_name, so that a page of friends in name order needs no sort.
      friend_search_name text NOT NULL DEFAULT '',
      requested_by uuid NOT NULL,
      is_received boolean GENERATED ALWAYS AS (requested_by = friend_id) STORED,
      state text NOT NULL CHECK (state IN ('pending', 'accepted')),
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, friend_id),
      CHECK (user_id <> friend_id)
    );
    CREATE INDEX friendships_friend_index ON friendships (friend_id);
    CREATE INDEX friendships_name_index ON friendships (user_id, friend_search_name, friend_id)
      WHERE state = 'accepted';
    CREATE INDEX friendships_request_index
      ON friendships (user_id, is_received, created_at, friend_id) WHERE state = 'pending';

    CREATE FUNCTION copy_search_name_to_friendships() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE friendships SET friend_search_name = NEW.search_name WHERE friend_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER users_friendship_name_trigger AFTER UPDATE OF search_name ON users
      FOR EACH ROW WHEN (OLD.search_name <> NEW.search_name)
      EXECUTE FUNCTION copy_search_name_to_friendships();

    -- Declined and withdrawn friend requests, kept while they count towards the daily limit.
    CREATE TABLE closed_friend_requests (
      requester_id uuid NOT NULL REFERENCES users,
      recipient_id uuid NOT NULL REFERENCES users,
      closed_at timestamptz NOT NULL
    );
    CREATE INDEX closed_friend_requests_pair_index
      ON closed_friend_requests (requester_id, recipient_id, closed_at);

    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users,
      blocked_id uuid NOT NULL REFERENCES users,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id),
      CHECK (blocker_id <> blocked_id)
    );
    CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      -- Null once the reporter has deleted their account.
      reporter_id uuid REFERENCES users,
      subject_type text NOT NULL CHECK (subject_type IN ('player', 'comment', 'event')),
      subject_id uuid NOT NULL,
      -- The reported player or the comment's author. Null for an event.
      author_id uuid REFERENCES users,
      -- The content when it was reported, which its author may since have changed or deleted.
      content text NOT NULL,
      reason text NOT NULL CHECK (reason IN ('harassment', 'offensive', 'spam', 'fake', 'other')),
      details text NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (subject_id, reporter_id)
    );
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP FUNCTION copy_search_name_to_friendships CASCADE;
    DROP TABLE reports, blocks, closed_friend_requests, friendships;
  `);
}
