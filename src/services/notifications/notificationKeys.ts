import type { UserNotification } from '@ramal/core';

/** A notification replaces an earlier one with the same key, in the list and in the tray. */
export function getReplacementKey(notification: UserNotification): string {
  const { id, type, payload } = notification;
  return type === 'operator_unavailable' || type === 'operator_available'
    ? `${payload.category_id}:${payload.operator_name}`
    : id;
}

/** What a screen passes to `useWatchedRecord` while it shows the event behind a notification. */
export function getWatchKey({
  type,
  payload,
}: UserNotification): string | null {
  switch (type) {
    case 'request_received':
      return 'requests:open';
    case 'request_approved':
    case 'request_rejected':
      return 'requests:sent';
    case 'operator_unavailable':
    case 'operator_available':
      return payload.category_id;
    default:
      return 'transaction_id' in payload ? payload.transaction_id : null;
  }
}
