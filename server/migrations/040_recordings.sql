CREATE TABLE recordings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- No foreign key, because a recording outlives its session's row.
  session_id uuid NOT NULL,
  -- The owner.
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  org_id uuid REFERENCES organisations,
  -- Set when a recorded location may be seen only by this organisation's members.
  location_org_id uuid REFERENCES organisations,
  title text NOT NULL,
  scope text NOT NULL DEFAULT 'private' CHECK (scope IN ('public', 'org', 'private')),
  state text NOT NULL DEFAULT 'recording'
    CHECK (state IN ('recording', 'processing', 'ready', 'failed')),
  stop_reason text,
  failure_reason text,
  -- The node that writes the segments.
  node_id uuid NOT NULL,
  storage_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  -- The scene of the first location, for the cover.
  scene_id text NOT NULL,
  part_number integer NOT NULL,
  started_at timestamptz(3) NOT NULL,
  duration_ms integer NOT NULL DEFAULT 0,
  segment_count integer NOT NULL DEFAULT 0,
  attempt_count integer NOT NULL DEFAULT 0,
  size_bytes bigint NOT NULL DEFAULT 0,
  -- The chat messages that a manager removed, which the chunks must not hold.
  removed_message_ids uuid[] NOT NULL DEFAULT '{}',
  -- The listing order.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  CHECK ((scope = 'org') = (org_id IS NOT NULL))
);
CREATE INDEX ON recordings (host_id, sequence_number);
CREATE INDEX ON recordings (session_id, sequence_number);
CREATE INDEX ON recordings (org_id, sequence_number) WHERE scope = 'org' AND state = 'ready';
CREATE INDEX ON recordings (sequence_number) WHERE scope = 'public' AND state = 'ready';
CREATE INDEX ON recordings (state) WHERE state IN ('recording', 'processing');
CREATE TRIGGER delete_notifications AFTER DELETE ON recordings
  FOR EACH ROW EXECUTE FUNCTION delete_subject_notifications();

-- Finds the recordings that hold a user's data.
CREATE TABLE recording_people (
  recording_id uuid NOT NULL REFERENCES recordings ON DELETE CASCADE,
  person_index integer NOT NULL,
  -- NULL once the person is erased, which makes a running recorder omit them.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  PRIMARY KEY (recording_id, person_index)
);
CREATE INDEX ON recording_people (user_id);

CREATE TABLE recording_contents (
  recording_id uuid NOT NULL REFERENCES recordings ON DELETE CASCADE,
  content_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  -- The host confirmed that the recording's viewers may read this private item.
  grants_access boolean NOT NULL DEFAULT false,
  PRIMARY KEY (recording_id, content_id)
);
CREATE INDEX ON recording_contents (content_id);

-- A share by address is never resolved to a user, so it cannot reveal who has an account.
CREATE TABLE recording_shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recording_id uuid NOT NULL REFERENCES recordings ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  email text,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (user_id, recording_id),
  UNIQUE (email, recording_id),
  CHECK ((user_id IS NULL) <> (email IS NULL))
);
CREATE INDEX ON recording_shares (recording_id, sequence_number);

-- Everything that counts towards a user's storage quota.
CREATE VIEW stored_items AS
  SELECT owner_id, scope, size_bytes FROM content_items
  UNION ALL
  SELECT host_id, scope, size_bytes FROM recordings;
