/** The Businesses tab: a distributor's children or, for an admin, the whole network. */

import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BusinessListView,
  DistributorPickerSheet,
} from '../../components/businesses';
import { useAccount } from '../../hooks';
import type { TabParamList } from '../../navigation/types';

export function BusinessesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParamList, 'Businesses'>>();
  const { business } = useAccount();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function openForm({ id, name }: { id: string; name: string }) {
    navigation.navigate('NewBusiness', { parent: { id, name } });
  }

  return (
    <>
      <BusinessListView
        title={t('app.tabs.Businesses')}
        filterName={params?.filterName ?? 'all'}
        onFilterChange={filterName =>
          navigation.navigate('Tabs', {
            screen: 'Businesses',
            params: { filterName },
          })
        }
        onAdd={() => (business ? openForm(business) : setIsPickerVisible(true))}
      />
      <DistributorPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={openForm}
      />
    </>
  );
}
