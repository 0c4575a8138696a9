import { notifications } from '@mantine/notifications';

export function showToast(
  message: string,
  tone: 'success' | 'danger' = 'success',
): void {
  notifications.show({
    message,
    color: tone,
    role: tone === 'danger' ? 'alert' : 'status',
    withBorder: true,
    withCloseButton: false,
  });
}
