/** A sale's discrepancy: what the provider reported, and its resolution or the button for it. */
import {
  Badge,
  Button,
  Group,
  SimpleGrid,
  Stack,
  ThemeIcon,
} from '@mantine/core';
import { FINDING_FIELD_LABELS, type Discrepancy } from '@ramal/core/admin';
import { Scale } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CellText, DetailList, Panel } from '../../components';
import { useFormatters, useLocale } from '../../hooks';
import { ResolveDiscrepancyDialog } from './ResolveDiscrepancyDialog';

export function DiscrepancyPanel({
  discrepancy,
}: {
  discrepancy: Discrepancy;
}) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDateTime, formatMoney } = useFormatters();
  const [isResolving, setIsResolving] = useState(false);
  const { kind, source, resolution, resolved_at, provider_value_minor } =
    discrepancy;
  return (
    <Panel
      title={t('discrepancies.panelTitle')}
      action={
        resolution ? (
          <Badge color="neutral">
            {t(`discrepancies.resolutions.${resolution}.done`)}
          </Badge>
        ) : (
          <Button size="xs" onClick={() => setIsResolving(true)}>
            {t('discrepancies.resolve')}
          </Button>
        )
      }
    >
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing={46} verticalSpacing="sm">
        <Group gap="sm" wrap="nowrap" align="flex-start">
          <ThemeIcon color={resolution ? 'neutral' : 'danger'}>
            <Scale size={22} />
          </ThemeIcon>
          <Stack gap={2}>
            <CellText detail={t(`discrepancies.kinds.${kind}.explanation`)}>
              {t(`discrepancies.kinds.${kind}.title`)}
            </CellText>
          </Stack>
        </Group>
        <DetailList
          details={[
            {
              label: t(`discrepancies.sources.${source}`),
              value: formatDateTime(discrepancy.created_at),
            },
            {
              label: FINDING_FIELD_LABELS.sale_value_minor[locale],
              value: formatMoney(discrepancy.sale_value_minor),
            },
            {
              label: FINDING_FIELD_LABELS.provider_value_minor[locale],
              value:
                provider_value_minor === null
                  ? '—'
                  : formatMoney(provider_value_minor),
            },
            {
              label: t('discrepancies.amount'),
              value: formatMoney(discrepancy.amount_minor),
            },
            {
              label: t('discrepancies.resolvedAt'),
              value: resolved_at && formatDateTime(resolved_at),
            },
            {
              label: t('discrepancies.resolvedBy'),
              value: discrepancy.resolved_by_name || null,
            },
            { label: t('common.note'), value: discrepancy.note || null },
          ]}
        />
      </SimpleGrid>
      {isResolving && (
        <ResolveDiscrepancyDialog
          discrepancy={discrepancy}
          onClose={() => setIsResolving(false)}
        />
      )}
    </Panel>
  );
}
