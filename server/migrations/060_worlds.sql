ALTER TABLE location_versions
  -- NULL selects the cover of the scene.
  ADD cover_file_name text,
  ADD logo_file_name text,
  -- The content items in the layout.
  ADD content_ids uuid[] NOT NULL DEFAULT '{}',
  -- The private ones among them, which their owner published for the location's participants.
  ADD granted_content_ids uuid[] NOT NULL DEFAULT '{}';
CREATE INDEX ON location_versions USING gin (content_ids);
CREATE INDEX ON location_versions (logo_file_name);

-- Every client location has one until it is deleted. The locations row outlives the deletion,
-- because closed sessions and past events refer to it.
CREATE TABLE location_drafts (
  location_id uuid PRIMARY KEY REFERENCES locations ON DELETE CASCADE,
  -- A DraftDocument of protocol/locationDrafts.js.
  document jsonb NOT NULL,
  -- The content items in the document.
  content_ids uuid[] NOT NULL,
  -- Incremented by each save.
  revision integer NOT NULL DEFAULT 1,
  published_revision integer,
  cover_file_name text,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON location_drafts USING gin (content_ids);
