CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- An address, because an invitee can create their account after the invitation.
  recipient_email text NOT NULL,
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  title text NOT NULL,
  message text NOT NULL,
  path text NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (subject_id, recipient_email, kind)
);
CREATE INDEX ON notifications (recipient_email, created_at, id);
CREATE INDEX ON notifications (recipient_email) WHERE NOT is_read;
CREATE INDEX ON notifications (created_at);

-- Each table whose rows are subjects runs this in an AFTER DELETE trigger, which cascades also fire.
CREATE FUNCTION delete_subject_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE subject_id = OLD.id;
  RETURN NULL;
END
$$;
