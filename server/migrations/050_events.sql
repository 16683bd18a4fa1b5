-- The nullable references let a cancelled event outlive its host and location, so that its guests
-- can still be told.
CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid REFERENCES users ON DELETE SET NULL,
  org_id uuid REFERENCES organisations,
  location_id uuid REFERENCES locations ON DELETE SET NULL,
  session_id uuid UNIQUE REFERENCES sessions ON DELETE SET NULL,
  title text NOT NULL,
  description text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('meetup', 'event', 'training', 'concert')),
  visibility text NOT NULL CHECK (visibility IN ('public', 'org', 'private')),
  capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 99),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  -- Part of the invite link's signature. Incrementing it revokes the link.
  link_version integer NOT NULL DEFAULT 1,
  is_reminder_sent boolean NOT NULL DEFAULT false,
  -- The sweep has cleared the session's persistent flag, at ends_at.
  is_session_released boolean NOT NULL DEFAULT false,
  -- The host closed the session between starts_at and ends_at.
  is_ended_early boolean NOT NULL DEFAULT false,
  cancelled_at timestamptz,
  CHECK (ends_at > starts_at),
  CHECK (visibility <> 'org' OR org_id IS NOT NULL)
);
CREATE INDEX ON events (starts_at, id) WHERE visibility = 'public';
CREATE INDEX ON events (org_id, starts_at, id) WHERE visibility = 'org';
CREATE INDEX ON events (host_id, starts_at, id);
CREATE INDEX ON events (location_id);
CREATE INDEX ON events (starts_at) WHERE NOT is_reminder_sent AND cancelled_at IS NULL;
CREATE INDEX ON events (ends_at) WHERE NOT is_session_released;
CREATE TRIGGER delete_notifications AFTER DELETE ON events
  FOR EACH ROW EXECUTE FUNCTION delete_subject_notifications();

CREATE TABLE rsvps (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A cancelled RSVP keeps its row, because a calendar ignores a SEQUENCE that it has already seen.
  is_going boolean NOT NULL DEFAULT true,
  calendar_sequence integer NOT NULL DEFAULT 0,
  -- The time zone of this guest's emails.
  time_zone text NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON rsvps (user_id);

CREATE TABLE event_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  email text NOT NULL,
  UNIQUE (event_id, email)
);
CREATE INDEX ON event_invitations (email);

-- Counts towards the daily limit even after the invitations are withdrawn.
CREATE TABLE event_invitation_batches (
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  address_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON event_invitation_batches (host_id);

-- The access rule for one event. An invitation never admits an outsider to an org event.
CREATE FUNCTION can_see_event(event events, viewer users) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT CASE event.visibility
    WHEN 'public' THEN true
    WHEN 'org' THEN coalesce(event.org_id = viewer.org_id, false)
    ELSE event.host_id IS NOT DISTINCT FROM viewer.id
      OR EXISTS (SELECT FROM event_invitations WHERE event_id = event.id AND email = viewer.email)
  END
$$;
