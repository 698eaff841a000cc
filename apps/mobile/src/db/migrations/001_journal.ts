/** Times are epoch milliseconds. Columns marked JSON hold the domain type of the same name. */
export const createJournalTables = `
  CREATE TABLE sessions (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    start_t INTEGER NOT NULL,
    end_t INTEGER NOT NULL,
    local_date TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    resort_id TEXT,
    resort_name TEXT,
    stats TEXT NOT NULL, -- JSON
    is_suspect INTEGER NOT NULL,
    source TEXT NOT NULL,
    has_mock_location INTEGER NOT NULL,
    ineligible_reason TEXT,
    health_written INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (user_id, id)
  );
  CREATE INDEX sessions_by_date ON sessions (user_id, local_date);

  -- Kept apart from sessions, so that listing the journal reads no large value.
  CREATE TABLE routes (
    user_id TEXT NOT NULL,
    session_id TEXT NOT NULL,
    pauses TEXT NOT NULL, -- JSON
    trim TEXT NOT NULL, -- JSON
    outline TEXT NOT NULL, -- JSON
    track BLOB, -- NULL until the track of a restored session is downloaded
    PRIMARY KEY (user_id, session_id),
    FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
  );

  CREATE TABLE segments (
    user_id TEXT NOT NULL,
    session_id TEXT NOT NULL,
    segment_index INTEGER NOT NULL,
    type TEXT NOT NULL,
    segment TEXT NOT NULL, -- JSON
    PRIMARY KEY (user_id, session_id, segment_index),
    FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
  );

  CREATE TABLE photos (
    user_id TEXT NOT NULL,
    id TEXT NOT NULL,
    session_id TEXT NOT NULL,
    lat REAL, -- NULL for a photo taken before the first point
    lon REAL,
    taken_t INTEGER NOT NULL,
    path TEXT, -- NULL until the file of a restored photo is downloaded
    remote_key TEXT, -- NULL until the photo is uploaded
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
  );
  CREATE INDEX photos_by_session ON photos (user_id, session_id);

  -- The upload queue. A queued deletion outlives its rows and is their tombstone.
  CREATE TABLE sync_operations (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    user_id TEXT NOT NULL,
    type TEXT NOT NULL,
    session_id TEXT NOT NULL,
    target_id TEXT NOT NULL,
    rejection_code TEXT,
    UNIQUE (user_id, target_id)
  );

  CREATE TABLE sync_cursors (
    user_id TEXT PRIMARY KEY,
    cursor INTEGER NOT NULL
  );
`;
