export async function up(knex) {
  await knex.raw(`
    -- Triggers copy each activity to every friend of its actor, so that a page of the feed is one
    -- index range however many friends the reader has. Ending a friendship deletes its entries.
    CREATE TABLE feed_entries (
      user_id uuid NOT NULL,
      actor_id uuid NOT NULL,
      -- The match id, or '<actor id>:<trophy code>'.
      item_id text COLLATE "C" GENERATED ALWAYS AS
        (coalesce(match_id::text, actor_id::text || ':' || trophy_code)) STORED,
      match_id uuid,
      trophy_code text,
      occurred_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, actor_id, item_id),
      FOREIGN KEY (user_id, actor_id) REFERENCES friendships ON DELETE CASCADE
    );
    CREATE INDEX feed_entries_page_index ON feed_entries (user_id, occurred_at, item_id, actor_id);

    -- In each trigger, FOR KEY SHARE skips a friendship that is being deleted concurrently.
    CREATE FUNCTION add_accepted_match_to_feeds() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO feed_entries (user_id, actor_id, match_id, occurred_at)
      SELECT f.user_id, f.friend_id, NEW.id, NEW.accepted_at FROM friendships f
      WHERE f.friend_id IN (NEW.creator_id, NEW.opponent_id) AND f.state = 'accepted'
        AND f.user_id NOT IN (NEW.creator_id, NEW.opponent_id)
      FOR KEY SHARE OF f
      ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;
    CREATE TRIGGER matches_feed_trigger AFTER INSERT OR UPDATE OF accepted_at ON matches
      FOR EACH ROW WHEN (NEW.state = 'accepted' AND NEW.accepted_at < NEW.scheduled_at)
      EXECUTE FUNCTION add_accepted_match_to_feeds();

    CREATE FUNCTION add_results_to_feeds() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO feed_entries (user_id, actor_id, match_id, occurred_at)
      SELECT f.user_id, f.friend_id, r.match_id, r.validated_at
      FROM new_results r JOIN friendships f ON f.friend_id = r.user_id AND f.state = 'accepted'
      FOR KEY SHARE OF f
      ON CONFLICT (user_id, actor_id, item_id) DO UPDATE SET occurred_at = excluded.occurred_at;
      RETURN NULL;
    END $$;
    CREATE TRIGGER player_results_feed_trigger AFTER INSERT ON player_results
      REFERENCING NEW TABLE AS new_results
      FOR EACH STATEMENT EXECUTE FUNCTION add_results_to_feeds();

    CREATE FUNCTION add_trophies_to_feeds() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO feed_entries (user_id, actor_id, trophy_code, occurred_at)
      SELECT f.user_id, f.friend_id, t.code, t.earned_at
      FROM new_trophies t JOIN friendships f ON f.friend_id = t.user_id AND f.state = 'accepted'
      FOR KEY SHARE OF f
      ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;
    CREATE TRIGGER user_trophies_feed_trigger AFTER INSERT ON user_trophies
      REFERENCING NEW TABLE AS new_trophies
      FOR EACH STATEMENT EXECUTE FUNCTION add_trophies_to_feeds();

    -- A new friend brings their 50 latest activities.
    CREATE FUNCTION add_friend_history_to_feed() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO feed_entries (user_id, actor_id, match_id, trophy_code, occurred_at)
      SELECT NEW.user_id, NEW.friend_id, history.* FROM (
        SELECT match_id, NULL::text, validated_at AS occurred_at FROM player_results
        WHERE user_id = NEW.friend_id
        UNION ALL
        SELECT NULL, code, earned_at FROM user_trophies WHERE user_id = NEW.friend_id
        UNION ALL
        SELECT id, NULL, accepted_at FROM matches
        WHERE (creator_id = NEW.friend_id OR opponent_id = NEW.friend_id)
          AND NEW.user_id NOT IN (creator_id, opponent_id)
          AND state = 'accepted' AND accepted_at < scheduled_at
        ORDER BY occurred_at DESC LIMIT 50
      ) history
      ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;
    CREATE TRIGGER friendships_feed_trigger AFTER INSERT OR UPDATE OF state ON friendships
      FOR EACH ROW WHEN (NEW.state = 'accepted')
      EXECUTE FUNCTION add_friend_history_to_feed();
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP FUNCTION add_accepted_match_to_feeds, add_results_to_feeds, add_trophies_to_feeds,
      add_friend_history_to_feed CASCADE;
    DROP TABLE feed_entries;
  `);
}
