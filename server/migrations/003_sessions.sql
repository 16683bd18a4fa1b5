CREATE TABLE nodes (
  id uuid PRIMARY KEY,
  url text NOT NULL,
  heartbeat_at timestamptz NOT NULL DEFAULT now(),
  -- The start of this node's current run of heartbeats without a gap.
  available_since timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('hostless', 'hosted', 'apartment', 'event')),
  title text NOT NULL,
  location_id uuid NOT NULL,
  location_version integer NOT NULL,
  host_id uuid REFERENCES users ON DELETE CASCADE,
  org_id uuid REFERENCES organisations,
  visibility text NOT NULL CHECK (visibility IN ('public', 'org', 'private', 'password')),
  password_hash text,
  max_participants integer NOT NULL CHECK (max_participants BETWEEN 2 AND 100),
  persistent boolean NOT NULL,
  allow_non_host_location boolean NOT NULL,
  allow_non_host_content boolean NOT NULL,
  state text NOT NULL DEFAULT 'empty' CHECK (state IN ('open', 'empty', 'closed')),
  last_empty_at timestamptz,
  visibility_changed_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (location_id, location_version) REFERENCES location_versions ON DELETE CASCADE,
  CHECK ((kind = 'hostless') = (host_id IS NULL)),
  CHECK ((visibility = 'password') = (password_hash IS NOT NULL))
);
CREATE INDEX ON sessions (created_at, id) WHERE state = 'open';
CREATE INDEX ON sessions (location_id, state, kind);
CREATE INDEX ON sessions (host_id);
CREATE INDEX ON sessions (last_empty_at) WHERE state = 'empty' AND NOT persistent;
CREATE INDEX ON sessions (last_empty_at) WHERE state = 'closed' AND kind = 'hostless';

CREATE TABLE session_leases (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  node_id uuid REFERENCES nodes ON DELETE SET NULL,
  -- Incremented when another node takes the session or declares its owner dead.
  epoch integer NOT NULL DEFAULT 1
);
CREATE INDEX ON session_leases (node_id);

-- A row holds capacity: it is either a connection (node_id) or a reservation.
CREATE TABLE participants (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  node_id uuid,
  reservation_expires_at timestamptz,
  -- The columns below are NULL until a socket claims the reservation.
  joined_at timestamptz,
  participant_index integer,
  -- Saved when the connection drops.
  position jsonb,
  seat_id text,
  PRIMARY KEY (session_id, user_id),
  CHECK ((node_id IS NULL) <> (reservation_expires_at IS NULL))
);
CREATE INDEX ON participants (user_id);
CREATE INDEX ON participants (node_id);
CREATE INDEX ON participants (reservation_expires_at) WHERE reservation_expires_at IS NOT NULL;

-- What a user keeps after leaving a hosted session.
CREATE TABLE session_members (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL DEFAULT 'participant' CHECK (role IN ('participant', 'speaker', 'coHost')),
  is_invited boolean NOT NULL DEFAULT false,
  PRIMARY KEY (session_id, user_id)
);
CREATE INDEX ON session_members (user_id);

CREATE TABLE session_password_attempts (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  attempt_count integer NOT NULL,
  locked_until timestamptz,
  PRIMARY KEY (session_id, user_id)
);

CREATE INDEX ON session_password_attempts (user_id);

CREATE TABLE session_bans (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (session_id, user_id)
);

CREATE INDEX ON session_bans (user_id);

CREATE TABLE session_invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON session_invites (session_id, created_at, id);

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON chat_messages (session_id, sequence_number);
CREATE INDEX ON chat_messages (sender_id);
CREATE INDEX ON chat_messages (expires_at) WHERE expires_at IS NOT NULL;

-- @socket.io/postgres-adapter stores payloads here that exceed the NOTIFY limit.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
