-- Network-wide notices: their position in the catalog stream, and who has read them.

ALTER TABLE notifications
  ADD COLUMN catalog_version bigint,
  ADD CHECK (user_id IS NULL OR catalog_version IS NULL);
CREATE INDEX notifications_unread_by_user ON notifications (user_id) WHERE NOT read;
CREATE INDEX notifications_by_time ON notifications (created_at);

CREATE TABLE notice_reads (
  notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (notification_id, user_id)
);
