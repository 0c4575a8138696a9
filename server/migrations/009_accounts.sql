-- Limits on e-mailed codes, and the indexes that deletion reads.

ALTER TABLE one_time_codes ADD COLUMN failed_count integer NOT NULL DEFAULT 0;

-- Keyed by an HMAC, so that unknown e-mails are limited without being stored.
CREATE TABLE code_requests (
  email_hash text PRIMARY KEY,
  request_count integer NOT NULL,
  window_ends_at timestamptz NOT NULL
);

CREATE INDEX users_awaiting_erasure ON users (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL AND status <> 'erased';

CREATE INDEX notifications_by_related_business ON notifications (related_business_id)
  WHERE related_business_id IS NOT NULL;

CREATE INDEX users_by_email ON users (email);
