/** Transfers balance to a business, or reclaims it. */

import { BusinessLoader } from '../../components/businesses';
import { TransferForm } from '../../components/transfers';
import type { MainScreenProps } from '../../navigation/types';

export function TransferScreen({ route }: MainScreenProps<'Transfer'>) {
  const { businessId, parentId, direction } = route.params;
  return (
    <BusinessLoader businessId={businessId}>
      {business => (
        <TransferForm
          business={business}
          parentId={parentId}
          direction={direction}
        />
      )}
    </BusinessLoader>
  );
}
