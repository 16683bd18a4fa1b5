CREATE TABLE user_blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, blocked_user_id),
  CHECK (user_id <> blocked_user_id)
);
CREATE INDEX ON user_blocks (user_id, created_at, blocked_user_id);
CREATE INDEX ON user_blocks (blocked_user_id);

-- True when either user has blocked the other.
CREATE FUNCTION is_blocked_between(first_id uuid, second_id uuid) RETURNS boolean
LANGUAGE sql STABLE AS $$
  SELECT EXISTS (
    SELECT FROM user_blocks
    WHERE (user_id, blocked_user_id) IN ((first_id, second_id), (second_id, first_id))
  )
$$;

-- Kept for a day, so that a participant can be reported after leaving.
CREATE TABLE session_visits (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (session_id, user_id)
);
CREATE INDEX ON session_visits (user_id);
CREATE INDEX ON session_visits (expires_at);

-- Kept for a day, so that a report quotes the server's text and not the reporter's.
CREATE TABLE ai_replies (
  prompt_id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  question text NOT NULL,
  text text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON ai_replies (user_id);
CREATE INDEX ON ai_replies (session_id);
CREATE INDEX ON ai_replies (location_id);
CREATE INDEX ON ai_replies (expires_at);

-- Open reports only. Resolving one deletes it and writes an audit entry.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('user', 'message', 'content', 'aiReply')),
  -- No foreign key, because the report outlives a deleted message or content item.
  target_id uuid NOT NULL,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- NULL for the reply of a plaza's character.
  reported_user_id uuid REFERENCES users ON DELETE CASCADE,
  -- That user's organisation at the time of the report.
  reported_org_id uuid REFERENCES organisations,
  session_id uuid REFERENCES sessions ON DELETE SET NULL,
  reason text NOT NULL,
  note text NOT NULL,
  -- A copy of the display name, message, title or reply.
  evidence_text text NOT NULL,
  -- The prompt of an AI reply.
  evidence_question text,
  created_at timestamptz NOT NULL,
  UNIQUE (target_id, kind, reporter_id)
);
CREATE INDEX ON reports (created_at, id);
CREATE INDEX ON reports (reported_org_id, created_at, id);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);
CREATE INDEX ON reports (session_id);

CREATE TABLE suspensions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- NULL when an operator suspended the user.
  suspending_org_id uuid REFERENCES organisations,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON suspensions (created_at, user_id);

-- Returns candidate_org_id while its admins can moderate the user, and otherwise NULL, which
-- selects the operators. It is computed on each read, so that it follows membership and role changes.
CREATE FUNCTION get_moderating_org_id(moderated_user_id uuid, candidate_org_id uuid) RETURNS uuid
LANGUAGE sql STABLE AS $$
  SELECT org_id FROM users
  WHERE id = moderated_user_id AND org_id = candidate_org_id AND NOT is_operator AND EXISTS (
    SELECT FROM users AS admins
    WHERE admins.org_id = candidate_org_id AND admins.id <> moderated_user_id AND admins.is_org_admin
      AND NOT admins.is_suspended AND NOT admins.is_deletion_pending
  )
$$;

CREATE VIEW assigned_reports AS
  SELECT *, get_moderating_org_id(reported_user_id, reported_org_id) AS org_id FROM reports;

CREATE VIEW assigned_suspensions AS
  SELECT *, get_moderating_org_id(user_id, suspending_org_id) AS org_id FROM suspensions;
