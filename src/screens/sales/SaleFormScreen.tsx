/** Finds the product in the catalog and shows its sale form. */

import PackageX from 'lucide-react-native/icons/package-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../components/app';
import { EmptyState, Screen, ScreenHeader } from '../../components/common';
import { SaleForm } from '../../components/sales';
import { useCatalog } from '../../hooks';
import type { MainScreenProps } from '../../navigation/types';

export function SaleFormScreen({
  navigation,
  route,
}: MainScreenProps<'SaleForm'>) {
  const { t } = useTranslation();
  const { productId, prefill } = route.params;
  const catalog = useCatalog();
  const product = catalog.data?.products.find(({ id }) => id === productId);

  // A product retired in mid-sale keeps its form, so that a sale in flight still shows its result.
  const [lastKnownProduct, setLastKnownProduct] = useState(product);
  if (product && product !== lastKnownProduct) {
    setLastKnownProduct(product);
  }

  if (lastKnownProduct) {
    return (
      <SaleForm
        key={productId}
        product={product ?? { ...lastKnownProduct, available: false }}
        prefill={prefill}
        onSent={clientRequestId =>
          navigation.replace('SaleResult', { clientRequestId })
        }
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('app.tabs.Sell')} onBack={navigation.goBack} />
      }
    >
      <QueryState query={catalog}>
        {() => (
          <EmptyState
            icon={PackageX}
            title={t('sale.form.goneTitle')}
            message={t('sale.form.goneMessage')}
            action={{
              label: t('sale.form.chooseAnother'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Sell' }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
