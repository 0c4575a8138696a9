/** The History of a business that the user manages. */

import { HistoryView } from '../../components/history/HistoryView';
import type { MainScreenProps } from '../../navigation/types';

export function BusinessHistoryScreen({
  navigation,
  route,
}: MainScreenProps<'BusinessHistory'>) {
  return <HistoryView {...route.params} onBack={navigation.goBack} />;
}
