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

    CREATE TABLE memberships (
      club_id uuid NOT NULL REFERENCES clubs,
      user_id uuid NOT NULL REFERENCES users,
      is_admin boolean NOT NULL DEFAULT false,
      listed_name text,
      member_number text,
      added_by uuid REFERENCES users,
      added_at timestamptz NOT NULL,
      PRIMARY KEY (club_id, user_id)
    );
    CREATE INDEX memberships_user_index ON memberships (user_id);

    CREATE TABLE club_invitations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      club_id uuid NOT NULL REFERENCES clubs,
      code text NOT NULL UNIQUE,
      listed_name text NOT NULL,
      member_number text,
      expires_at timestamptz NOT NULL,
      created_at timestamptz NOT NULL
    );
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE club_invitations, memberships, clubs');
}
