/** What was sold, to which number and by whom. The API sends admins no PIN code. */
import { Divider, Text } from '@mantine/core';
import {
  formatSaleTarget,
  getSaleEarnings,
  type Sale,
  type TransactionDetailFields,
} from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { BusinessLink, DetailList, Panel } from '../../components';
import { useFormatters } from '../../hooks';

export function SaleDetails({
  sale,
}: {
  sale: Sale & TransactionDetailFields;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isPinSale = sale.input_type === 'none';
  return (
    <Panel title={t('sales.details')}>
      <DetailList
        details={[
          {
            label: t('catalog.product'),
            value: `${sale.operator_name} · ${sale.product_name}`,
          },
          { label: t('sales.target'), value: formatSaleTarget(sale) },
          {
            label: t('sales.pinsOrdered'),
            value: isPinSale ? sale.quantity : null,
          },
          {
            label: t('sales.pinsDelivered'),
            value: isPinSale ? sale.delivered_quantity : null,
          },
          {
            label: t('common.business'),
            value: (
              <BusinessLink id={sale.business_id} name={sale.business_name} />
            ),
          },
          { label: t('sales.soldBy'), value: sale.created_by_name || null },
          { label: t('sales.providerReference'), value: sale.provider_ref },
        ]}
      />
      <Divider />
      <DetailList
        details={[
          {
            label: t('sales.faceValue'),
            value: formatMoney(sale.amount_minor * sale.quantity),
            emphasized: true,
          },
          { label: t('sales.charged'), value: formatMoney(sale.charged_minor) },
          {
            label: t('sales.refunded'),
            value:
              sale.refunded_minor > 0 ? formatMoney(sale.refunded_minor) : null,
          },
          {
            label: t('sales.earnings'),
            value:
              sale.status === 'succeeded'
                ? formatMoney(getSaleEarnings(sale))
                : null,
            tone: 'success',
          },
        ]}
      />
      {isPinSale && (
        <Text size="xs" c="dimmed">
          {t('sales.pinsHidden')}
        </Text>
      )}
    </Panel>
  );
}
