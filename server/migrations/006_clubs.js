export async function up(knex) {
  await knex.raw(`
    CREATE TABLE clubs (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL,
      address text NOT NULL DEFAULT '',
      city text NOT NULL,
      city_id integer NOT NULL REFERENCES cities,
      lat double precision NOT NULL,
      lon double precision NOT NULL,
      time_zone text NOT NULL,
      join_code text NOT NULL UNIQUE,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE club_requests (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      sequence_number integer GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES users,
      club_name text NOT NULL,
      city text NOT NULL,
      city_id integer REFERENCES cities,
      role text NOT NULL,
      contact_details text NOT NULL,
      message text NOT NULL,
      state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'rejected')),
      rejection_reason text,
      club_id uuid REFERENCES clubs,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX club_requests_user_index ON club_requests (user_id, sequence_number);
    CREATE UNIQUE INDEX club_requests_pending_index ON club_requests (user_id)
      WHERE state = 'pending';

    CREATE TABLE memberships (
      club_id uuid NOT NULL REFERENCES clubs,
      user_id uuid NOT NULL REFERENCES users,
      is_admin boolean NOT NULL DEFAULT false,
      listed_name text,
      member_number text,
      -- listed_name and member_number, normalized for search.
      listed_search_text text NOT NULL DEFAULT '',
      -- A copy of users.search_name, so that a page of members is one index range.
      player_search_name text NOT NULL DEFAULT '',
      added_by uuid REFERENCES users,
      added_at timestamptz NOT NULL,
      PRIMARY KEY (club_id, user_id)
    );
    CREATE INDEX memberships_user_index ON memberships (user_id);
    CREATE INDEX memberships_name_index ON memberships (club_id, player_search_name, user_id)
      INCLUDE (listed_search_text);
    CREATE INDEX memberships_admin_index ON memberships (club_id) WHERE is_admin;

    CREATE FUNCTION copy_search_name_to_memberships() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE memberships SET player_search_name = NEW.search_name WHERE user_id = NEW.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER users_membership_name_trigger AFTER UPDATE OF search_name ON users
      FOR EACH ROW WHEN (OLD.search_name <> NEW.search_name)
      EXECUTE FUNCTION copy_search_name_to_memberships();

    -- Players who left a club. An admin cannot add them again.
    CREATE TABLE club_departures (
      user_id uuid NOT NULL REFERENCES users,
      club_id uuid NOT NULL REFERENCES clubs,
      PRIMARY KEY (user_id, club_id)
    );
    CREATE INDEX club_departures_club_index ON club_departures (club_id);

    CREATE TABLE club_invitations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      club_id uuid NOT NULL REFERENCES clubs,
      code text NOT NULL UNIQUE,
      -- A used or revoked invitation keeps its code and loses its name and number.
      state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'used', 'revoked')),
      listed_name text NOT NULL,
      member_number text,
      listed_search_text text NOT NULL DEFAULT '',
      invited_by uuid REFERENCES users,
      expires_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX club_invitations_pending_index
      ON club_invitations (club_id, listed_search_text, id) INCLUDE (expires_at)
      WHERE state = 'pending';

    CREATE TABLE join_requests (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      club_id uuid NOT NULL REFERENCES clubs,
      user_id uuid NOT NULL REFERENCES users,
      created_at timestamptz NOT NULL,
      UNIQUE (user_id, club_id)
    );
    CREATE INDEX join_requests_club_index ON join_requests (club_id, created_at, id);

    -- The invitations whose listed name matches the name of a requesting player.
    CREATE TABLE join_request_invitations (
      join_request_id uuid NOT NULL REFERENCES join_requests ON DELETE CASCADE,
      invitation_id uuid NOT NULL REFERENCES club_invitations,
      PRIMARY KEY (join_request_id, invitation_id)
    );
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP FUNCTION copy_search_name_to_memberships CASCADE;
    DROP TABLE join_request_invitations, join_requests, club_invitations, club_departures,
      memberships, club_requests, clubs;
  `);
}
