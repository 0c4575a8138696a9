/** What a product is called, and where the app lists it. */
import { NativeSelect, SimpleGrid } from '@mantine/core';
import { CATEGORY_IDS } from '@ramal/core';
import {
  CATEGORY_LABELS,
  PRODUCT_FIELD_LABELS,
  PRODUCT_TEXT_LIMITS,
} from '@ramal/core/admin';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks';
import classes from './catalog.module.css';
import { operatorsQuery } from './operatorsQuery';
import { USUAL_INPUT_TYPES, type ProductFormValues } from './productFormValues';
import { ProductInput } from './ProductInputs';

export function ProductIdentityFields({ isNew }: { isNew: boolean }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const form = useFormContext<ProductFormValues>();
  const operatorListId = useId();
  const operators = useQuery(operatorsQuery).data?.operators ?? [];

  function suggestInputType() {
    if (isNew) {
      form.setValue(
        'input_type',
        USUAL_INPUT_TYPES[form.getValues('category_id')],
      );
    }
  }

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <NativeSelect
          label={PRODUCT_FIELD_LABELS.category_id[locale]}
          data={CATEGORY_IDS.map(value => ({
            value,
            label: CATEGORY_LABELS[value][locale],
          }))}
          data-autofocus
          {...form.register('category_id', { onChange: suggestInputType })}
        />
        <ProductInput
          name="operator_name"
          list={operatorListId}
          maxLength={PRODUCT_TEXT_LIMITS.operator_name}
        />
        <ProductInput
          name="provider_code"
          maxLength={PRODUCT_TEXT_LIMITS.provider_code}
        />
      </SimpleGrid>
      <datalist id={operatorListId}>
        {operators.map(({ operator_name }) => (
          <option key={operator_name} value={operator_name} />
        ))}
      </datalist>
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <ProductInput name="name" maxLength={PRODUCT_TEXT_LIMITS.name} />
        <ProductInput
          name="description"
          className={classes.wideField}
          placeholder={t('catalog.form.descriptionPlaceholder')}
          maxLength={PRODUCT_TEXT_LIMITS.description}
        />
      </SimpleGrid>
    </>
  );
}
