CREATE TABLE attendees (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  -- NULL once the person is erased, which leaves an anonymous row.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  UNIQUE (event_id, user_id)
);
CREATE INDEX ON attendees (user_id);

-- One row for each connection. No row is ever open-ended: its node extends last_seen_at while the
-- connection lasts, so a killed node leaves an interval that ends at its last extension.
CREATE TABLE attendance_intervals (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  attendee_id uuid NOT NULL REFERENCES attendees ON DELETE CASCADE,
  joined_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL
);
CREATE INDEX ON attendance_intervals (attendee_id);
