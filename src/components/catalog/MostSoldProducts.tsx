/** Shortcuts to the products that the business sells most. Renders nothing before its first sale. */

import { formatSaleTitle, type Product } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, useLocale } from '../../hooks';
import { useMostSoldProducts } from '../../hooks/useCatalog';
import {
  Badge,
  Column,
  ListRow,
  Monogram,
  RowGroup,
  SectionHeader,
} from '../common';

const MostSoldRow = memo(function MemoizedMostSoldRow({
  product,
}: {
  product: Product;
}) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { id, face_value_minor, available } = product;
  return (
    <ListRow
      leading={<Monogram name={product.operator_name} muted={!available} />}
      title={formatSaleTitle(product, locale)}
      subtitle={product.name}
      value={
        face_value_minor === null ? undefined : formatMoney(face_value_minor)
      }
      detail={
        !available && <Badge tone="neutral" label={t('catalog.unavailable')} />
      }
      chevron={available}
      disabled={!available}
      onPress={() => navigation.navigate('SaleForm', { productId: id })}
    />
  );
});

export function MostSoldProducts() {
  const { t } = useTranslation();
  const products = useMostSoldProducts();

  return products.length > 0 ? (
    <Column testID="most-sold">
      <SectionHeader title={t('catalog.mostSold')} />
      <RowGroup>
        {products.map(product => (
          <MostSoldRow key={product.id} product={product} />
        ))}
      </RowGroup>
    </Column>
  ) : null;
}
