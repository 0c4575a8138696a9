/** Prices one sale with the form's values, or explains the price fields until they are valid. */
import { Group, Paper, Text } from '@mantine/core';
import { calculateCommission, priceSale } from '@ramal/core';
import type { ProductFields } from '@ramal/core/admin';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks';
import classes from './catalog.module.css';
import { useProductSchema } from './useProductSchema';

export function SaleExample() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const validFields = useProductSchema().safeParse(useWatch()).data;

  function describeSale(fields: ProductFields): string {
    const valueMinor = fields.face_value_minor ?? fields.min_minor ?? 0;
    const { chargedMinor, earnedMinor } = priceSale(fields, valueMinor, 1);
    return t('catalog.form.example', {
      value: formatMoney(valueMinor),
      charge: formatMoney(chargedMinor),
      earnings: formatMoney(earnedMinor),
      commission: formatMoney(
        calculateCommission(valueMinor, fields.commission_bps),
      ),
    });
  }

  return (
    <Paper bg="var(--ramal-panel)" p="sm" className={classes.wideField}>
      <Group h="100%">
        <Text size="sm">
          {validFields
            ? describeSale(validFields)
            : t('catalog.form.priceHint')}
        </Text>
      </Group>
    </Paper>
  );
}
