/** A product with its face value, its price to the seller and its availability. Opens the sale form. */

import {
  BASIS_POINTS_SCALE,
  formatPercent,
  priceSale,
  type Product,
} from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormatters, useLocale } from '../../hooks';
import { AppText, Badge, Column, ListRow, Monogram } from '../common';

type ProductRowProps = {
  product: Product;
  /** For a list that is not grouped by operator. */
  showOperator?: boolean;
};

/** On a narrower screen, a range of amounts takes two lines to leave room for the name. */
const SINGLE_LINE_RANGE_MIN_WIDTH = 360;

export const ProductRow = memo(function MemoizedProductRow({
  product,
  showOperator = false,
}: ProductRowProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const isNarrow = useWindowDimensions().width < SINGLE_LINE_RANGE_MIN_WIDTH;
  const { face_value_minor, min_minor, max_minor, discount_bps, available } =
    product;
  const [faceValue, price] =
    face_value_minor === null
      ? [
          `${formatMoney(min_minor ?? 0)} –${isNarrow ? '\n' : ' '}${formatMoney(max_minor ?? 0)}`,
          formatPercent(BASIS_POINTS_SCALE - (discount_bps ?? 0), locale),
        ]
      : [
          formatMoney(face_value_minor),
          formatMoney(priceSale(product, face_value_minor, 1).chargedMinor),
        ];

  return (
    <ListRow
      leading={<Monogram name={product.operator_name} muted={!available} />}
      title={
        showOperator
          ? `${product.operator_name} · ${product.name}`
          : product.name
      }
      subtitle={
        <Column gap="xs" align="flex-start">
          {product.description ? (
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {product.description}
            </AppText>
          ) : null}
          <Badge
            tone={available ? 'success' : 'neutral'}
            label={t(available ? 'catalog.available' : 'catalog.unavailable')}
          />
        </Column>
      }
      value={faceValue}
      detail={t('catalog.youPay', { price })}
      disabled={!available}
      onPress={() => navigation.navigate('SaleForm', { productId: product.id })}
      testID={`product-${product.id}`}
    />
  );
});
