/** The number that a sale asks for, and which numbers it accepts. */
import { SimpleGrid } from '@mantine/core';
import { INPUT_TYPE_LABELS, PRODUCT_FIELD_LABELS } from '@ramal/core/admin';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks';
import classes from './catalog.module.css';
import type { ProductFormValues } from './productFormValues';
import { ProductChoice, ProductInput } from './ProductInputs';

export function ProductDeliveryFields() {
  const { t } = useTranslation();
  const locale = useLocale();
  const inputType = useWatch<ProductFormValues, 'input_type'>({
    name: 'input_type',
  });
  const { phone, account, none } = INPUT_TYPE_LABELS;
  return (
    <SimpleGrid cols={{ base: 1, xs: 3 }}>
      <ProductChoice
        name="input_type"
        label={PRODUCT_FIELD_LABELS.input_type[locale]}
        description={t(`catalog.form.inputTypeHints.${inputType}`)}
        optionLabels={{
          phone: phone[locale],
          account: account[locale],
          none: none[locale],
        }}
      />
      {inputType === 'phone' && (
        <ProductInput
          name="prefixes"
          className={classes.wideField}
          placeholder={t('catalog.form.anyNumber')}
          description={t('catalog.form.prefixesHint')}
        />
      )}
      {inputType === 'account' && (
        <>
          <ProductInput
            name="account_min_length"
            inputMode="numeric"
            placeholder={t('catalog.form.noLimit')}
          />
          <ProductInput
            name="account_max_length"
            inputMode="numeric"
            placeholder={t('catalog.form.noLimit')}
          />
        </>
      )}
    </SimpleGrid>
  );
}
