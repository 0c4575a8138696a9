/** Whether the product follows the provider's availability or overrides it. */
import { AVAILABILITY_LABELS, PRODUCT_FIELD_LABELS } from '@ramal/core/admin';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks';
import type { ProductFormValues } from './productFormValues';
import { ProductChoice } from './ProductInputs';

export function ProductAvailabilityField() {
  const { t } = useTranslation();
  const locale = useLocale();
  const mode = useWatch<ProductFormValues, 'availabilityMode'>({
    name: 'availabilityMode',
  });
  const { automatic, on, off } = AVAILABILITY_LABELS;
  return (
    <ProductChoice
      name="availabilityMode"
      label={PRODUCT_FIELD_LABELS.available[locale]}
      description={t(`catalog.form.availabilityHints.${mode}`)}
      optionLabels={{
        automatic: automatic[locale],
        on: on[locale],
        off: off[locale],
      }}
    />
  );
}
