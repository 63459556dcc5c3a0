-- Up Migration

CREATE TABLE links (
  id text COLLATE "C" PRIMARY KEY,
  -- Not jsonb, which refuses the \u0000 that a music tag can hold.
  bundle text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON links (expires_at);

CREATE TABLE error_reports (
  day date NOT NULL DEFAULT current_date,
  report jsonb NOT NULL,
  times integer NOT NULL DEFAULT 1,
  PRIMARY KEY (day, report)
);

-- Down Migration

DROP TABLE error_reports, links;
