/** The children of one distributor, for an admin who browses the tree. */

import { useState } from 'react';
import {
  BusinessListView,
  type BusinessFilterName,
} from '../../components/businesses';
import type { MainScreenProps } from '../../navigation/types';

export function ChildBusinessesScreen({
  navigation,
  route,
}: MainScreenProps<'ChildBusinesses'>) {
  const { parent } = route.params;
  const [filterName, setFilterName] = useState<BusinessFilterName>('all');
  return (
    <BusinessListView
      title={parent.name}
      parentId={parent.id}
      filterName={filterName}
      onFilterChange={setFilterName}
      onAdd={() => navigation.navigate('NewBusiness', { parent })}
      onBack={navigation.goBack}
    />
  );
}
