CREATE TABLE placed_objects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  content_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  placed_by_id uuid REFERENCES users ON DELETE SET NULL,
  -- The owner confirmed that the session's participants may read the private item.
  grants_access boolean NOT NULL,
  x double precision NOT NULL,
  y double precision NOT NULL,
  z double precision NOT NULL,
  yaw double precision NOT NULL,
  scale double precision NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON placed_objects (session_id, sequence_number);
CREATE INDEX ON placed_objects (content_id);
CREATE INDEX ON placed_objects (placed_by_id);

-- What a screen shows. An idle screen has no row.
CREATE TABLE stream_sources (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  screen_object_id text NOT NULL,
  type text NOT NULL CHECK (type IN ('video', 'slides', 'image')),
  content_id uuid REFERENCES content_items ON DELETE CASCADE,
  url text,
  presenter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  grants_access boolean NOT NULL,
  page_index integer NOT NULL DEFAULT 0,
  -- The playback clock: the video was at position_sec at the time position_at.
  is_playing boolean NOT NULL,
  position_sec double precision NOT NULL DEFAULT 0,
  position_at timestamptz NOT NULL,
  UNIQUE (session_id, screen_object_id),
  CHECK ((content_id IS NULL) <> (url IS NULL))
);
CREATE INDEX ON stream_sources (content_id);
CREATE INDEX ON stream_sources (presenter_id);

CREATE VIEW session_content_uses AS
  SELECT session_id, content_id, grants_access FROM placed_objects
  UNION ALL
  SELECT session_id, content_id, grants_access FROM stream_sources;
