/** The History tab: the user's own business or, for an admin, the whole network. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HistoryView } from '../../components/history/HistoryView';
import { useAccount } from '../../hooks';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useAccount();
  const sellAction = {
    label: t('history.empty.sell'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Sell' }),
  };
  return (
    <HistoryView emptyAction={role === 'admin' ? undefined : sellAction} />
  );
}
