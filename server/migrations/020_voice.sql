-- While a session has a row here, only its hosts and speakers can unmute.
CREATE TABLE session_microphone_locks (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE
);
