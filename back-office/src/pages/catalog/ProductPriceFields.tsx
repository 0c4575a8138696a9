/** What the customer pays, what the shop is charged and what its distributor earns. */
import { SimpleGrid } from '@mantine/core';
import { PRODUCT_FIELD_LABELS } from '@ramal/core/admin';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks';
import { getPricingLayout, type ProductFormValues } from './productFormValues';
import { ProductChoice, ProductInput } from './ProductInputs';

export function ProductPriceFields() {
  const { t } = useTranslation();
  const locale = useLocale();
  const values = useWatch<ProductFormValues>();
  const { isFixed, hasUnitCost } = getPricingLayout(values);

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <ProductChoice
          name="valueType"
          label={t('catalog.form.valueType')}
          optionLabels={{
            fixed: t('catalog.form.fixedValue'),
            open: t('catalog.form.openValue'),
          }}
          forcedValue={values.input_type === 'none' ? 'fixed' : undefined}
        />
        {isFixed && <ProductInput name="face_value_minor" />}
        {!isFixed && <ProductInput name="min_minor" />}
        {!isFixed && <ProductInput name="max_minor" />}
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <ProductChoice
          name="priceType"
          label={t('catalog.shopPrice')}
          optionLabels={{
            discount: PRODUCT_FIELD_LABELS.discount_bps[locale],
            unitCost: PRODUCT_FIELD_LABELS.unit_cost_minor[locale],
          }}
          forcedValue={isFixed ? undefined : 'discount'}
        />
        {hasUnitCost && <ProductInput name="unit_cost_minor" />}
        {!hasUnitCost && (
          <ProductInput
            name="discount_bps"
            inputMode="decimal"
            placeholder="0%"
          />
        )}
        <ProductInput
          name="commission_bps"
          inputMode="decimal"
          placeholder="0%"
        />
      </SimpleGrid>
    </>
  );
}
