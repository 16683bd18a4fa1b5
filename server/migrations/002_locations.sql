CREATE TABLE locations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('plaza', 'client', 'apartment')),
  -- A directory name in assets/scenes.
  scene_id text NOT NULL,
  scope text NOT NULL CHECK (scope IN ('public', 'org', 'private')),
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  owner_org_id uuid REFERENCES organisations,
  -- NULL until the location is first published.
  published_version integer,
  -- The listing order.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  CHECK (scope <> 'org' OR owner_org_id IS NOT NULL)
);
CREATE INDEX ON locations (sequence_number) WHERE scope = 'public' AND published_version IS NOT NULL;
CREATE INDEX ON locations (owner_id, sequence_number);
CREATE UNIQUE INDEX ON locations (owner_id) WHERE kind = 'apartment';
CREATE INDEX ON locations (owner_org_id, sequence_number);

-- Immutable, so a live session keeps the version that it started with.
CREATE TABLE location_versions (
  location_id uuid NOT NULL REFERENCES locations ON DELETE CASCADE,
  version integer NOT NULL,
  -- NULL selects the stock layout of the scene.
  layout jsonb,
  brand_color text,
  PRIMARY KEY (location_id, version)
);

INSERT INTO locations (id, name, kind, scene_id, scope, published_version) VALUES
  ('00000000-0000-4000-8000-000000000001', 'Central Plaza', 'plaza', 'central', 'public', 1),
  ('00000000-0000-4000-8000-000000000002', 'Enterprise Plaza', 'plaza', 'enterprise', 'public', 1),
  ('00000000-0000-4000-8000-000000000003', 'Education Plaza', 'plaza', 'education', 'public', 1),
  ('00000000-0000-4000-8000-000000000004', 'Creative Plaza', 'plaza', 'creative', 'public', 1);
INSERT INTO location_versions (location_id, version) SELECT id, 1 FROM locations;
