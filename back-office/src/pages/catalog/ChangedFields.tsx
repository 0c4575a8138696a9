/** The values that an import gives a product, each after the one that it replaces. */
import { Group, Text } from '@mantine/core';
import {
  formatTextField,
  getChangedValues,
  isNumericField,
  NUMERIC_FIELD_TYPES,
  PRODUCT_DEFAULTS,
  PRODUCT_FIELD_LABELS,
  PRODUCT_FIELDS,
  type ProductChange,
  type ProductField,
  type ProductFields,
} from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';
import { useFormatters, useLocale } from '../../hooks';

/** A new product shows its category, its delivery and whatever differs from the defaults. */
function listShownFields({ fields, previous }: ProductChange): ProductField[] {
  const { category_id, input_type } = fields;
  const shownValues = previous ?? {
    category_id,
    input_type,
    ...getChangedValues(fields, { ...fields, ...PRODUCT_DEFAULTS }),
  };
  return PRODUCT_FIELDS.filter(field => field in shownValues);
}

export function ChangedFields({ change }: { change: ProductChange }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatMoney, formatPercent, formatCount } = useFormatters();
  const numberFormatters = {
    money: formatMoney,
    percent: formatPercent,
    integer: formatCount,
  };
  const { fields, previous } = change;

  function formatField(values: ProductFields, field: ProductField): string {
    if (!isNumericField(field)) {
      return (
        formatTextField(values, field, locale) || t('catalog.import.emptyValue')
      );
    }
    const value = values[field];
    return value === null
      ? t('catalog.import.emptyValue')
      : numberFormatters[NUMERIC_FIELD_TYPES[field]](value);
  }

  return (
    <Group gap="0 1rem" maw="36rem" miw="14rem">
      {listShownFields(change).map(field => (
        <Text key={field} size="xs">
          <Text span inherit c="dimmed">
            {PRODUCT_FIELD_LABELS[field][locale]}:{' '}
          </Text>
          {previous && <>{formatField({ ...fields, ...previous }, field)} → </>}
          <Text span inherit fw={600}>
            {formatField(fields, field)}
          </Text>
        </Text>
      ))}
    </Group>
  );
}
