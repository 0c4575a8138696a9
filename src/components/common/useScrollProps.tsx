import { useState } from 'react';
import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { GUTTER, SPACING } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

/** Called on pull to refresh. The spinner shows until the promise settles. */
export type RefreshHandler = () => Promise<unknown>;

/** The padding, keyboard handling and pull to refresh of a screen's scrolling body. */
export function useScrollProps(onRefresh: RefreshHandler | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    // The screen's query reports a failure; here it only ends the spinner.
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  } satisfies ScrollViewProps;
}

const styles = StyleSheet.create({
  // The bottom padding clears the raised tab.
  content: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});
