/** The steps of a sale in order, with each change in the shop's balance. */
import { Group, Stack, Text, ThemeIcon } from '@mantine/core';
import {
  getFailureMessage,
  type Sale,
  type TransactionDetailFields,
} from '@ramal/core';
import { Check, Clock, Undo2, Wallet, X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { CellText, Notice, Panel } from '../../components';
import { useFormatters, useLocale } from '../../hooks';

const EVENT_APPEARANCES = {
  charged: { Icon: Wallet, tone: 'brand' },
  posted: { Icon: Wallet, tone: 'brand' },
  pending: { Icon: Clock, tone: 'warning' },
  delivered: { Icon: Check, tone: 'success' },
  failed: { Icon: X, tone: 'danger' },
  refunded: { Icon: Undo2, tone: 'blue' },
};

export function SaleTimeline({
  sale,
}: {
  sale: Sale & TransactionDetailFields;
}) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDateTime, formatMoney } = useFormatters();
  return (
    <Panel title={t('sales.timelineTitle')}>
      <Stack component="ol" gap="sm" m={0} p={0}>
        {sale.timeline.map(({ type, occurred_at, amount_minor }, index) => {
          const { Icon, tone } = EVENT_APPEARANCES[type];
          return (
            <Group key={index} component="li" gap="sm" wrap="nowrap">
              <ThemeIcon color={tone}>
                <Icon size={20} />
              </ThemeIcon>
              <Stack gap={0} flex={1}>
                <CellText
                  detail={
                    occurred_at &&
                    formatDateTime(occurred_at, { showSeconds: true })
                  }
                >
                  {t(`sales.timeline.${type}`)}
                </CellText>
              </Stack>
              {amount_minor !== null && (
                <Text size="sm" fw={600}>
                  {formatMoney(amount_minor, { showSign: true })}
                </Text>
              )}
            </Group>
          );
        })}
      </Stack>
      {sale.failure_reason && (
        <Notice tone="neutral">
          {getFailureMessage(sale.failure_reason, locale)}
        </Notice>
      )}
    </Panel>
  );
}
