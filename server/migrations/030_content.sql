CREATE TABLE content_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  org_id uuid REFERENCES organisations,
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('model', 'image', 'video', 'slides')),
  scope text NOT NULL CHECK (scope IN ('public', 'org', 'private')),
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'processing', 'ready', 'failed')),
  state_changed_at timestamptz NOT NULL DEFAULT now(),
  failure_reason text,
  storage_key uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  -- Identifies the accepted upload, so that concurrent uploads never write the same file.
  upload_id uuid,
  -- The upload's size while processing, then the total of the converted files.
  size_bytes bigint NOT NULL DEFAULT 0,
  -- The main converted file. For slides, the first page.
  file_name text,
  width integer,
  height integer,
  duration_sec double precision,
  page_count integer,
  triangle_count integer,
  draw_call_count integer,
  -- A model's { width, height, depth } in metres.
  dimensions jsonb,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The listing order.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  CHECK (scope <> 'org' OR org_id IS NOT NULL)
);
CREATE INDEX ON content_items (owner_id, sequence_number);
CREATE INDEX ON content_items (org_id, sequence_number) WHERE scope = 'org' AND state = 'ready';
CREATE INDEX ON content_items (sequence_number) WHERE scope = 'public' AND state = 'ready';
CREATE INDEX ON content_items (state_changed_at) WHERE state <> 'ready';
