/** Names an uploaded file's ignored columns and lists its problems by row and column. */
import {
  MAX_UPLOAD_MEBIBYTES,
  type FileProblem,
  type FileReport,
  type Labels,
} from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';
import { Notice, Panel, type Column } from '../../components';
import { useFormatters, useLocale } from '../../hooks';
import { PreviewTable } from './PreviewTable';

interface FileProblemsProps {
  report: FileReport;
  columnLabels: Labels<string>;
}

export function FileProblems({
  report: { problems, ignored_headers },
  columnLabels,
}: FileProblemsProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatCount, formatDay } = useFormatters();

  function formatValue({ code, value }: FileProblem): string {
    if (value === null) {
      return '';
    }
    if (code === 'date_outside_period') {
      return formatDay(value);
    }
    return code === 'too_many_rows' ? formatCount(Number(value)) : value;
  }

  const columns: Column<FileProblem>[] = [
    {
      header: t('uploads.row'),
      kind: 'singleLine',
      render: ({ row }) => row ?? '—',
    },
    {
      header: t('uploads.column'),
      kind: 'singleLine',
      render: ({ column }) => (column ? columnLabels[column]?.[locale] : '—'),
    },
    {
      header: t('uploads.problem'),
      render: problem =>
        t(`uploads.problems.${problem.code}`, {
          value: formatValue(problem),
          maxSize: MAX_UPLOAD_MEBIBYTES,
        }),
    },
  ];

  return (
    <>
      {ignored_headers.length > 0 && (
        <Notice tone="warning">
          {t('uploads.ignoredColumns', {
            count: ignored_headers.length,
            titles: ignored_headers.map(title => `“${title}”`).join(', '),
          })}
        </Notice>
      )}
      {problems.length > 0 && (
        <Panel title={t('uploads.problemsTitle')}>
          <Notice tone="danger">{t('uploads.problemsHint')}</Notice>
          <PreviewTable
            label={t('uploads.problemsTitle')}
            columns={columns}
            rows={problems}
          />
        </Panel>
      )}
    </>
  );
}
