/** Compares the provider's statement with sales, and saves the result once it is reviewed. */
import { Button, List, Text } from '@mantine/core';
import { hasErrorCode } from '@ramal/core';
import { countFindings, STATEMENT_COLUMN_LABELS } from '@ramal/core/admin';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { services } from '../../api';
import {
  BackLink,
  ErrorNotice,
  Notice,
  Page,
  Panel,
  showToast,
} from '../../components';
import { useFormatters } from '../../hooks';
import { FileProblems } from '../uploads/FileProblems';
import { PreviewTable } from '../uploads/PreviewTable';
import { AllMatched } from './AllMatched';
import { StatementForm, type StatementUpload } from './StatementForm';
import { StatementTotals } from './StatementTotals';
import { useFindingColumns } from './useFindingColumns';

const GUIDE_STEPS = ['columns', 'amount', 'status'] as const;

interface ReviewedUpload extends StatementUpload {
  discrepancyCount: number;
}

function saveReconciliation({
  file,
  period,
  discrepancyCount,
}: ReviewedUpload) {
  return services.reconciliations.createReconciliation({
    body: file,
    query: {
      ...period,
      file_name: file.name,
      max_new_discrepancy_count: discrepancyCount,
    },
  });
}

export function UploadStatementPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { formatCount, formatDay } = useFormatters();
  const findingColumns = useFindingColumns();

  const preview = useMutation({
    mutationFn: ({ file, period }: StatementUpload) =>
      services.reconciliations.previewReconciliation({
        body: file,
        query: period,
      }),
  });
  const confirmation = useMutation({
    mutationFn: saveReconciliation,
    onSuccess({ id }) {
      showToast(t('reconciliation.upload.saved'));
      void navigate(`/reconciliation/${id}`, { replace: true });
    },
    onError(error, upload) {
      if (hasErrorCode(error, 'preview_outdated')) {
        preview.mutate(upload);
      }
    },
  });
  const totals = preview.data?.totals;
  const discrepancyCount = totals?.new_discrepancy_count ?? 0;

  function discardPreview() {
    preview.reset();
    confirmation.reset();
  }

  function compareStatement(upload: StatementUpload) {
    confirmation.reset();
    preview.mutate(upload);
  }

  return (
    <Page
      title={t('reconciliation.upload.title')}
      subtitle={t('reconciliation.upload.subtitle')}
      breadcrumbs={
        <BackLink to="/reconciliation" label={t('navigation.reconciliation')} />
      }
    >
      <Panel>
        <StatementForm
          isPending={preview.isPending}
          onSubmit={compareStatement}
          onChange={discardPreview}
        />
      </Panel>
      <ErrorNotice error={preview.error ?? confirmation.error} />
      {preview.data && (
        <FileProblems
          report={preview.data}
          columnLabels={STATEMENT_COLUMN_LABELS}
        />
      )}
      {preview.isSuccess && totals ? (
        <>
          {preview.data.uncovered_days.length > 0 && (
            <Notice tone="warning">
              {t('reconciliation.upload.uncoveredDays', {
                days: preview.data.uncovered_days
                  .map(day => formatDay(day, 'short'))
                  .join(', '),
              })}
            </Notice>
          )}
          <StatementTotals totals={totals} />
          <Panel
            title={t('reconciliation.findings')}
            action={
              <Button
                loading={confirmation.isPending}
                onClick={() =>
                  confirmation.mutate({
                    ...preview.variables,
                    discrepancyCount,
                  })
                }
              >
                {t('reconciliation.upload.save', {
                  count: discrepancyCount,
                  number: formatCount(discrepancyCount),
                })}
              </Button>
            }
          >
            {countFindings(totals) === 0 ? (
              <AllMatched />
            ) : (
              <PreviewTable
                label={t('reconciliation.findings')}
                columns={findingColumns}
                rows={preview.data.findings}
              />
            )}
            {countFindings(totals) > preview.data.findings.length && (
              <Text size="xs" c="dimmed">
                {t('reconciliation.upload.sampleHint')}
              </Text>
            )}
          </Panel>
        </>
      ) : (
        <Panel title={t('uploads.guideTitle')}>
          <List size="sm" spacing="xs">
            {GUIDE_STEPS.map(step => (
              <List.Item key={step}>
                {t(`reconciliation.upload.guide.${step}`)}
              </List.Item>
            ))}
          </List>
        </Panel>
      )}
    </Page>
  );
}
