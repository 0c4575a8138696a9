/** The cards that lead to the main tabs of the user's role. */

import type { Role } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAccount } from '../../hooks';
import { Grid, ShortcutCard } from '../common';

const SHORTCUT_APPEARANCE = {
  Sell: { icon: Zap, tone: 'blue' },
  History: { icon: ReceiptText, tone: 'violet' },
  Businesses: { icon: Store, tone: 'success' },
} as const;

const SHORTCUT_TABS: Record<Role, (keyof typeof SHORTCUT_APPEARANCE)[]> = {
  seller: ['Sell', 'History'],
  distributor: ['Sell', 'History', 'Businesses'],
  admin: ['History', 'Businesses'],
};

/** In a narrower column the title does not fit beside the icon. */
const MIN_INLINE_COLUMN_WIDTH = 175;

export function HomeShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabs = SHORTCUT_TABS[useAccount().role];
  const isNarrow =
    useSafeAreaFrame().width / tabs.length < MIN_INLINE_COLUMN_WIDTH;

  return (
    <Grid columnCount={tabs.length} gap={isNarrow ? 'sm' : 'md'}>
      {tabs.map(screen => (
        <ShortcutCard
          key={screen}
          {...SHORTCUT_APPEARANCE[screen]}
          layout={isNarrow ? 'centered' : 'inline'}
          title={t(`app.tabs.${screen}`)}
          onPress={() => navigation.navigate('Tabs', { screen })}
        />
      ))}
    </Grid>
  );
}
