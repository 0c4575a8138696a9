/** Virtualized bodies for `<Screen scrollable={false}>`. */

import type { ReactElement, ReactNode } from 'react';
import { FlatList, SectionList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { Divider } from './Layout';
import { SectionHeader } from './SectionHeader';
import { SkeletonRows } from './Skeleton';
import { useScrollProps, type RefreshHandler } from './useScrollProps';

type ListProps<Item> = {
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item) => ReactElement;
  /** Search, chips and notices that scroll with the list. */
  header?: ReactNode;
  /** Shown after the last item, except while more are loading. */
  footer?: ReactNode;
  /** Shown when there are no items: a skeleton, an error or an empty state. */
  empty?: ReactNode;
  /** Rows take a divider; cards take a gap. */
  separator?: 'divider' | 'gap';
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
  loadingMore?: boolean;
  testID?: string;
};

function Gap() {
  return <View style={styles.gap} />;
}

function useListProps<Item>({
  getKey,
  renderItem,
  header,
  footer,
  empty,
  separator = 'divider',
  onRefresh,
  onEndReached,
  loadingMore = false,
  testID,
}: ListProps<Item>) {
  return {
    ...useScrollProps(onRefresh),
    keyExtractor: getKey,
    renderItem: ({ item }: { item: Item }) => renderItem(item),
    ItemSeparatorComponent: separator === 'gap' ? Gap : Divider,
    ListHeaderComponent: header ? (
      <View style={styles.header}>{header}</View>
    ) : null,
    ListEmptyComponent: <View style={styles.empty}>{empty}</View>,
    ListFooterComponent: loadingMore ? (
      <SkeletonRows rowCount={2} />
    ) : (
      <View>{footer}</View>
    ),
    onEndReached: () => onEndReached?.(),
    onEndReachedThreshold: 1,
    // About the rows that fit under a screen's header. The rest follow in batches.
    initialNumToRender: 7,
    // A batch cannot be interrupted, so a tap or keystroke waits for its end.
    maxToRenderPerBatch: 4,
    // In screen heights. The default of 21 mounts hundreds of rows after each search keystroke.
    windowSize: 5,
    testID,
  };
}

type ScreenListProps<Item> = ListProps<Item> & { items: readonly Item[] };

export function ScreenList<Item>({
  items,
  ...listProps
}: ScreenListProps<Item>) {
  return <FlatList {...useListProps(listProps)} data={items} />;
}

type ListSection<Item> = {
  key: string;
  title: string;
  data: readonly Item[];
};

type ScreenSectionListProps<Item> = ListProps<Item> & {
  sections: readonly ListSection<Item>[];
};

export function ScreenSectionList<Item>({
  sections,
  ...listProps
}: ScreenSectionListProps<Item>) {
  return (
    <SectionList
      {...useListProps(listProps)}
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} />
        </View>
      )}
      renderSectionFooter={Gap}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.md },
  sectionHeader: { paddingTop: SPACING.xs },
  empty: { flexGrow: 1 },
  gap: { height: SPACING.md },
});
