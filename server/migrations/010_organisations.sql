-- When the user joined their organisation, or last gained or lost its admin role.
ALTER TABLE users ADD COLUMN org_role_since timestamptz NOT NULL DEFAULT now();
CREATE INDEX ON users (org_id, lower(coalesce(nullif(display_name, ''), email)), id);
CREATE INDEX ON users (org_id) WHERE is_org_admin;
CREATE INDEX ON users (id) WHERE is_operator;

-- Returns the API's AccountSummary object, or NULL when the user does not exist.
CREATE FUNCTION get_account_summary(account_id uuid) RETURNS jsonb LANGUAGE sql STABLE AS $$
  SELECT jsonb_build_object(
    'id', id, 'email', email, 'displayName', display_name, 'tier', tier, 'avatar', get_avatar(id)
  )
  FROM users WHERE id = account_id
$$;

CREATE TABLE organisation_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  email text NOT NULL,
  tier text NOT NULL CHECK (tier IN ('free', 'plus', 'enterprise')),
  expires_at timestamptz NOT NULL,
  UNIQUE (org_id, email)
);
CREATE INDEX ON organisation_invitations (email, id);
CREATE INDEX ON organisation_invitations (expires_at);

-- In the next three tables, a NULL org_id assigns the row to the operators. Those rows have
-- their own indexes, because an IS NULL condition does not preserve an index's order.

CREATE TABLE upgrade_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  org_id uuid REFERENCES organisations,
  requested_at timestamptz NOT NULL
);
CREATE INDEX ON upgrade_requests (org_id, requested_at, id);
CREATE INDEX ON upgrade_requests (requested_at, id) WHERE org_id IS NULL;

CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- No foreign key: a completed request outlives its user as the proof of erasure.
  user_id uuid NOT NULL UNIQUE,
  org_id uuid REFERENCES organisations,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'done')),
  requested_at timestamptz NOT NULL,
  -- Once set, the request cannot be cancelled.
  erasure_started_at timestamptz,
  completed_at timestamptz,
  CHECK ((state = 'done') = (completed_at IS NOT NULL))
);
CREATE INDEX ON deletion_requests (org_id, requested_at, id);
CREATE INDEX ON deletion_requests (requested_at, id) WHERE org_id IS NULL;
CREATE INDEX ON deletion_requests (requested_at, id) WHERE state = 'pending';

-- Users appear only as foreign keys, so deleting a user removes them from the log.
CREATE TABLE audit_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  org_id uuid REFERENCES organisations,
  action text NOT NULL,
  actor_kind text NOT NULL CHECK (actor_kind IN ('user', 'commandLine', 'server')),
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  subject_id uuid REFERENCES users ON DELETE SET NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON audit_entries (org_id, id);
CREATE INDEX ON audit_entries (id) WHERE org_id IS NULL;
CREATE INDEX ON audit_entries (actor_id);
CREATE INDEX ON audit_entries (subject_id);

CREATE TABLE identity_providers (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  issuer text NOT NULL,
  client_id text NOT NULL,
  -- NULL for a public client.
  encrypted_client_secret bytea
);

CREATE TABLE sso_domains (
  domain text PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES identity_providers ON DELETE CASCADE
);

CREATE INDEX ON sso_domains (org_id);

-- A sign-in that is waiting for the identity provider.
CREATE TABLE sso_attempts (
  state_hash text PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES identity_providers ON DELETE CASCADE,
  provider_code_verifier text NOT NULL,
  nonce text NOT NULL,
  app_code_challenge text NOT NULL,
  app_redirect_url text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sso_attempts (org_id);

-- A verified identity that is waiting for the app.
CREATE TABLE sso_codes (
  code_hash text PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES identity_providers ON DELETE CASCADE,
  auth_id text NOT NULL,
  email text NOT NULL,
  app_code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sso_codes (org_id);
