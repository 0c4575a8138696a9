export { useCatalog } from './useCatalog';
export { useCountdown } from './useCountdown';
export { useErrorMessage } from './useErrorMessage';
export { useFieldProps } from './useFieldProps';
export { useFormatters } from './useFormatters';
export { useLastSyncedText } from './useLastSyncedText';
export { useLiveUpdates } from './useLiveUpdates';
export { useLocale } from './useLocale';
export {
  useNotificationCenter,
  useNotifications,
  useUnreadCount,
  useWatchedRecord,
} from './useNotifications';
export { useNotificationSettings } from './useNotificationSettings';
export { useNow } from './useNow';
export { useOpenNotification } from './useOpenNotification';
export { useIsOnline, usePlatform, useRuntime } from './useRuntime';
export { useAccount, useServices } from './useSession';
export { useStore } from './useStore';
export { createStylesHook, useTheme } from './useTheme';
export {
  useCachedTransactions,
  useTransaction,
  useTransactions,
  useTransactionSummary,
} from './useTransactions';
export { useWallet } from './useWallet';
