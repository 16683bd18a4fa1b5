-- pg_trgm ships with PostgreSQL, and the owner of a database may create it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- These two searches cover every public row. The others are limited to one user or organisation.
CREATE INDEX ON locations USING gin (name gin_trgm_ops);
CREATE INDEX ON content_items USING gin (title gin_trgm_ops);
