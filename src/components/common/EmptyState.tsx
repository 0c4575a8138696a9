/** What a screen shows instead of its content: nothing yet, or a failed load. */

import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONE_COLORS, type Tone } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';

type EmptyStateProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  testID?: string;
};

export function EmptyState({
  icon,
  tone = 'brand',
  title,
  message,
  action,
  testID,
}: EmptyStateProps) {
  const { tints } = useTheme();
  return (
    <View testID={testID} style={styles.container}>
      <View style={[styles.circle, { backgroundColor: tints[tone] }]}>
        <Icon icon={icon} color={TONE_COLORS[tone]} size={28} />
      </View>
      <Column gap="xs" style={styles.texts}>
        <AppText variant="section" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && (
        <View style={styles.action}>
          <Button variant="outline" {...action} />
        </View>
      )}
    </View>
  );
}

type ErrorStateProps = {
  title?: string;
  message?: string;
  onRetry: () => void;
};

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={title ?? t('common.loadFailed')}
      message={message ?? t('common.loadFailedHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  texts: { alignSelf: 'stretch' },
  action: { minWidth: 180, maxWidth: '100%' },
});
