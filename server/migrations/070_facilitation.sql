-- On the participant's row, so that a resumed connection keeps its position in the queue.
ALTER TABLE participants ADD COLUMN hand_raised_at timestamptz;

CREATE TABLE polls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  question text NOT NULL,
  options text[] NOT NULL,
  is_open boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON polls (session_id, sequence_number);
CREATE UNIQUE INDEX ON polls (session_id) WHERE is_open;

CREATE TABLE poll_votes (
  poll_id uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
  -- NULL once the voter is erased, so that the result does not change.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  option_index integer NOT NULL,
  UNIQUE (poll_id, user_id)
);
CREATE INDEX ON poll_votes (user_id);

CREATE TABLE questions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  is_answered boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON questions (session_id, is_answered, sequence_number DESC);
CREATE INDEX ON questions (author_id);

CREATE TABLE question_upvotes (
  question_id uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (question_id, user_id)
);
CREATE INDEX ON question_upvotes (user_id);
