/** The scaffold of every screen: safe areas, a header, a body and a footer above the keyboard. */

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../config/theme';
import { useInitialKeyboardHeight } from '../../hooks/useInitialKeyboardHeight';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { useLargeText } from '../../hooks/useLargeText';
import { createStylesHook } from '../../hooks/useTheme';
import { Column } from './Layout';
import { useScrollProps, type RefreshHandler } from './useScrollProps';

type ScreenProps = {
  header?: ReactNode;
  children: ReactNode;
  /** The main actions. */
  footer?: ReactNode;
  /** DetailRows above the footer. They join the body while the keyboard or large text needs the room. */
  summary?: ReactNode;
  /** False when the child is a ScreenList or ScreenSectionList, which scrolls itself. */
  scrollable?: boolean;
  onRefresh?: RefreshHandler;
  testID?: string;
};

export function Screen({
  header,
  children,
  footer,
  summary,
  scrollable = true,
  onRefresh,
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollProps(onRefresh);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useKeyboardVisible();
  const initialKeyboardHeight = useInitialKeyboardHeight();
  const isLargeText = useLargeText();
  const summaryRows = summary ? <Column gap="sm">{summary}</Column> : null;
  const isSummaryPinned =
    summaryRows !== null && !isKeyboardVisible && !isLargeText;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom + initialKeyboardHeight,
  };

  return (
    <View role="main" testID={testID} style={[styles.screen, safeAreaPadding]}>
      {/* An edge-to-edge Android window is not resized, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {scrollable ? (
          <ScrollView tabIndex={0} {...scrollProps}>
            <View style={[styles.body, !header && styles.bodyWithoutHeader]}>
              {children}
              {!isSummaryPinned && summaryRows}
            </View>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer || isSummaryPinned ? (
          <View
            style={[styles.footer, isSummaryPinned && styles.dividedFooter]}
          >
            {isSummaryPinned && summaryRows}
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: SPACING.lg },
  bodyWithoutHeader: { paddingTop: SPACING.xl },
  footer: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  dividedFooter: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
