/** Pages through rows that are already loaded, so that thousands of them render quickly. */
import { Button, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type Column } from '../../components';
import { useFormatters } from '../../hooks';

const PAGE_SIZE = 25;

interface PreviewTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
}

export function PreviewTable<Row>({
  rows,
  ...tableProps
}: PreviewTableProps<Row>) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const [startIndex, setStartIndex] = useState(0);
  const endIndex = Math.min(startIndex + PAGE_SIZE, rows.length);
  return (
    <>
      <DataTable
        {...tableProps}
        rows={rows.slice(startIndex, endIndex)}
        getRowKey={(_row, index) => index}
      />
      {rows.length > PAGE_SIZE && (
        <Group justify="flex-end" gap="sm">
          <Text role="status" size="xs" c="dimmed">
            {t('uploads.rowRange', {
              first: formatCount(startIndex + 1),
              last: formatCount(endIndex),
              total: formatCount(rows.length),
            })}
          </Text>
          <Button
            variant="light"
            size="xs"
            disabled={startIndex === 0}
            onClick={() => setStartIndex(startIndex - PAGE_SIZE)}
          >
            {t('common.previousPage')}
          </Button>
          <Button
            variant="light"
            size="xs"
            disabled={endIndex === rows.length}
            onClick={() => setStartIndex(endIndex)}
          >
            {t('common.nextPage')}
          </Button>
        </Group>
      )}
    </>
  );
}
