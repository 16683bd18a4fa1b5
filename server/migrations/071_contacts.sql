CREATE TABLE cards (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  job_title text NOT NULL,
  -- Shown only while the user has no organisation.
  company text NOT NULL,
  -- Only contacts see the columns below.
  phone text NOT NULL,
  website text NOT NULL
);

-- user_id agrees to exchange details with recipient_id. One row is a request, and a row in each
-- direction makes the two users contacts.
CREATE TABLE contact_consents (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, recipient_id),
  CHECK (user_id <> recipient_id)
);
CREATE INDEX ON contact_consents (user_id, sequence_number);
CREATE INDEX ON contact_consents (recipient_id, sequence_number);
