/** An inline banner about the state of the screen. */

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONE_COLORS } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  neutral: Info,
  brand: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

type NoticeProps = {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: LucideIcon;
  action?: Action;
  testID?: string;
};

export function Notice({
  message,
  title,
  tone = 'brand',
  icon = DEFAULT_ICONS[tone],
  action,
  testID,
}: NoticeProps) {
  const { tints } = useTheme();
  const color = TONE_COLORS[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : 'status'}
      testID={testID}
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        ) : null}
        <AppText variant={title ? 'detail' : 'label'} color={color}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
  action: {
    paddingVertical: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
