CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  plan text NOT NULL CHECK (plan IN ('plus', 'enterprise'))
);
CREATE UNIQUE INDEX organisations_name_key ON organisations (lower(name));

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_id text NOT NULL UNIQUE DEFAULT 'email|' || gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL DEFAULT '',
  org_id uuid REFERENCES organisations,
  tier text NOT NULL DEFAULT 'free' CHECK (tier IN ('free', 'plus', 'enterprise')),
  is_org_admin boolean NOT NULL DEFAULT false,
  is_operator boolean NOT NULL DEFAULT false,
  is_suspended boolean NOT NULL DEFAULT false,
  is_deletion_pending boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (org_id IS NOT NULL OR NOT is_org_admin)
);
CREATE INDEX ON users (org_id);

CREATE TABLE avatars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  body_preset text NOT NULL,
  skin_tone text NOT NULL,
  hair_color text NOT NULL,
  outfit_id text NOT NULL,
  outfit_color text NOT NULL
);

-- Returns the API's AvatarAppearance object for a user, or NULL before the user has saved one.
CREATE FUNCTION get_avatar(avatar_user_id uuid) RETURNS jsonb LANGUAGE sql STABLE AS $$
  SELECT jsonb_build_object(
    'bodyPreset', body_preset, 'skinTone', skin_tone, 'hairColor', hair_color,
    'outfitId', outfit_id, 'outfitColor', outfit_color
  )
  FROM avatars WHERE user_id = avatar_user_id
$$;

CREATE TABLE access_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL,
  -- A fixed deadline in addition to the idle timeout.
  expires_at timestamptz
);
CREATE INDEX ON access_tokens (user_id);
CREATE INDEX ON access_tokens (last_used_at);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  -- Not reset by a new code.
  consecutive_failure_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz
);

CREATE TABLE rate_limits (
  key_hash text PRIMARY KEY,
  -- The time at which each counted action leaves the sliding window.
  expiry_times timestamptz[] NOT NULL
);

CREATE TABLE flags (
  name text PRIMARY KEY,
  enabled boolean NOT NULL
);
INSERT INTO flags (name, enabled) VALUES ('apartment', false);
