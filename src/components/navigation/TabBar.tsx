/** The bottom tab bar. It reads each route's title, tabBarIcon and numeric tabBarBadge. */

import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../config/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText, CountBadge, Touchable } from '../common';

const RAISED_ROUTE_NAME = 'Sell';
const RAISED_DIAMETER = 56;

type TabProps = Pick<
  BottomTabNavigationOptions,
  'title' | 'tabBarIcon' | 'tabBarBadge'
> & {
  route: BottomTabBarProps['state']['routes'][number];
  navigation: BottomTabBarProps['navigation'];
  focused: boolean;
};

const Tab = memo(function MemoizedTab({
  route,
  navigation,
  focused,
  title,
  tabBarIcon,
  tabBarBadge,
}: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const label = title ?? route.name;
  const raised = route.name === RAISED_ROUTE_NAME;
  const color = focused ? 'primary' : 'muted';
  const count = Number(tabBarBadge ?? 0);

  function handlePress() {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!focused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-selected={focused}
      aria-label={
        count > 0 ? t('common.labelWithCount', { label, count }) : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={handlePress}
      style={styles.tab}
    >
      <View style={[styles.icon, raised && styles.raisedIcon]}>
        {tabBarIcon?.({
          focused,
          color: colors[raised ? 'onPrimary' : color],
          size: SIZES.iconLarge,
        })}
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
      <View style={styles.badgeAnchor}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
});

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options ?? {};
          return (
            <Tab
              key={route.key}
              route={route}
              navigation={navigation}
              focused={state.index === index}
              title={options.title}
              tabBarIcon={options.tabBarIcon}
              tabBarBadge={options.tabBarBadge}
            />
          );
        })}
      </View>
    </View>
  );
}

/** The value for the tab navigator's `tabBar` prop. */
export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

/** Builds a route's `tabBarIcon` option from a Lucide icon. */
export function createTabIcon(
  Glyph: LucideIcon,
): BottomTabNavigationOptions['tabBarIcon'] {
  return ({ color, size }) => <Glyph color={color} size={size} />;
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: 2 },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingTop: 10 },
  badgeAnchor: { position: 'absolute', top: SPACING.sm, width: 40 },
  icon: { alignItems: 'center', justifyContent: 'center' },
  raisedIcon: {
    width: RAISED_DIAMETER,
    height: RAISED_DIAMETER,
    marginTop: SIZES.iconLarge - RAISED_DIAMETER,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
