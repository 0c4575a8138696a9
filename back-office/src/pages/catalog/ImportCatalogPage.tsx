/** Uploads a catalog file, previews what it changes and applies it. */
import { Button, List } from '@mantine/core';
import { hasErrorCode } from '@ramal/core';
import { MAX_CATALOG_ROWS, PRODUCT_FIELD_LABELS } from '@ramal/core/admin';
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
import { FileDropZone } from '../uploads/FileDropZone';
import { FileProblems } from '../uploads/FileProblems';
import { ExportCatalogButton } from './ExportCatalogButton';
import { ImportPlanView } from './ImportPlanView';

const GUIDE_STEPS = ['template', 'price', 'options', 'absent'] as const;

export function ImportCatalogPage() {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const navigate = useNavigate();

  const preview = useMutation({
    mutationFn: (body: File) =>
      services.catalogFiles.previewCatalogImport({ body }),
  });
  const confirmation = useMutation({
    mutationFn: ({ body, fingerprint }: { body: File; fingerprint: string }) =>
      services.catalogFiles.importCatalog({ body, query: { fingerprint } }),
    onSuccess({ added_count, changed_count }) {
      showToast(
        t('catalog.import.done', {
          added: formatCount(added_count),
          changed: formatCount(changed_count),
        }),
      );
      void navigate('/catalog');
    },
    onError(error, { body }) {
      if (hasErrorCode(error, 'preview_outdated')) {
        preview.mutate(body);
      }
    },
  });
  const file = preview.variables ?? null;
  const plan = preview.data?.plan;

  function changeFile(nextFile: File | null) {
    confirmation.reset();
    if (nextFile) {
      preview.mutate(nextFile);
    } else {
      preview.reset();
    }
  }

  return (
    <Page
      title={t('catalog.import.title')}
      subtitle={t('catalog.import.subtitle')}
      breadcrumbs={<BackLink to="/catalog" label={t('navigation.catalog')} />}
      actions={<ExportCatalogButton label={t('catalog.import.template')} />}
    >
      <FileDropZone
        file={file}
        onChange={changeFile}
        maxRowCount={MAX_CATALOG_ROWS}
        disabled={confirmation.isPending}
      />
      <ErrorNotice error={preview.error ?? confirmation.error} />
      {preview.isPending && <Notice>{t('uploads.reading')}</Notice>}
      {preview.data && (
        <FileProblems
          report={preview.data}
          columnLabels={PRODUCT_FIELD_LABELS}
        />
      )}
      {plan && file ? (
        <ImportPlanView
          plan={plan}
          action={
            <Button
              loading={confirmation.isPending}
              onClick={() =>
                confirmation.mutate({
                  body: file,
                  fingerprint: plan.fingerprint,
                })
              }
            >
              {t('catalog.import.apply', {
                count: plan.changes.length,
                number: formatCount(plan.changes.length),
              })}
            </Button>
          }
        />
      ) : (
        <Panel title={t('uploads.guideTitle')}>
          <List size="sm" spacing="xs">
            {GUIDE_STEPS.map(step => (
              <List.Item key={step}>
                {t(`catalog.import.guide.${step}`)}
              </List.Item>
            ))}
          </List>
        </Panel>
      )}
    </Page>
  );
}
