export interface SyncTables {
  notice_reads: { notification_id: string; user_id: string };
}
