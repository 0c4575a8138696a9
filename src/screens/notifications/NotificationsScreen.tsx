/** The user's notifications: unread ones first, then the rest. */

import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import {
  OfflineBanner,
  QueryState,
  usePagingProps,
} from '../../components/app';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  ScreenSectionList,
  useSnackbar,
} from '../../components/common';
import { NotificationRow } from '../../components/notifications';
import {
  useAccount,
  useErrorMessage,
  useIsOnline,
  useNotificationCenter,
  useNotifications,
  useNow,
  useUnreadCount,
} from '../../hooks';
import type { MainScreenProps } from '../../navigation/types';

function MarkAllReadButton() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const { mutate, isPending } = useMutation({
    mutationFn: useNotificationCenter().markAllRead,
    onError: error => showSnackbar(describeError(error), 'danger'),
  });
  return (
    <Button
      variant="link"
      label={t('notifications.markAllRead')}
      loading={isPending}
      onPress={mutate}
    />
  );
}

export function NotificationsScreen({
  navigation,
}: MainScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const { role } = useAccount();
  const query = useNotifications();
  const pagingProps = usePagingProps(query);
  const unreadCount = useUnreadCount();
  const isOnline = useIsOnline();
  const now = useNow();
  const notifications = query.data ?? [];
  const sections = [
    {
      key: 'unread',
      title: t('notifications.new'),
      data: notifications.filter(({ read }) => !read),
    },
    {
      key: 'read',
      title: t('notifications.earlier'),
      data: notifications.filter(({ read }) => read),
    },
  ];

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={t('notifications.title')}
          subtitle={
            unreadCount > 0
              ? t('notifications.unreadCount', { count: unreadCount })
              : t('notifications.allRead')
          }
          onBack={navigation.goBack}
          right={unreadCount > 0 && <MarkAllReadButton />}
        />
      }
    >
      <ScreenSectionList
        sections={sections.filter(section => section.data.length > 0)}
        getKey={notification => notification.id}
        renderItem={notification => (
          <NotificationRow notification={notification} now={now} />
        )}
        header={!isOnline && <OfflineBanner />}
        onRefresh={query.refetch}
        {...pagingProps}
        empty={
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon={Bell}
                title={t('notifications.emptyTitle')}
                message={t(`notifications.prompt.reasons.${role}`)}
                action={{
                  label: t('notifications.settings.title'),
                  onPress: () => navigation.navigate('NotificationSettings'),
                }}
              />
            )}
          </QueryState>
        }
      />
    </Screen>
  );
}
