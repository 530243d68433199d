-- Up Migration
CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  category text NOT NULL,
  text text NOT NULL,
  diagnostics jsonb,
  received_at timestamptz NOT NULL DEFAULT now()
);

-- Down Migration
DROP TABLE feedback;
