export { NotificationBell } from './NotificationBell';
export { NotificationHint } from './NotificationHint';
export { NotificationHost } from './NotificationHost';
export { NotificationRow } from './NotificationRow';
export { NotificationSettingsRow } from './NotificationSettingsRow';
export { StayConnectedRow } from './StayConnectedRow';
