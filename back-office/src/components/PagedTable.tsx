/** A table over one of the API's cursor lists, with its loading, empty and error states. */
import { Button, Group, Text } from '@mantine/core';
import type { Page } from '@ramal/core';
import {
  hashKey,
  keepPreviousData,
  useQuery,
  type QueryKey,
} from '@tanstack/react-query';
import { SearchX } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, type DataTableProps } from './DataTable';
import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';

const PAGE_SIZE = 25;

interface PagedTableProps<Row> extends Pick<
  DataTableProps<Row>,
  'label' | 'columns' | 'onRowClick'
> {
  /** Includes the filters. A new key returns to the first page. */
  queryKey: QueryKey;
  fetchPage(page: { limit: number; cursor?: string }): Promise<Page<Row>>;
  empty: ReactNode;
  /** When given, an empty list offers to clear the filters instead of showing `empty`. */
  onClearFilters?(): void;
}

export function PagedTable<Row extends { id: string }>({
  queryKey,
  fetchPage,
  empty,
  onClearFilters,
  ...tableProps
}: PagedTableProps<Row>) {
  const { t } = useTranslation();
  const listHash = hashKey(queryKey);
  const [position, setPosition] = useState<{
    listHash: string;
    cursors: string[];
  }>({ listHash, cursors: [] });
  const setCursors = (cursors: string[]) => setPosition({ listHash, cursors });
  if (position.listHash !== listHash) {
    setCursors([]);
  }
  const { cursors } = position;
  const cursor = cursors.at(-1);
  const query = useQuery({
    queryKey: [...queryKey, { cursor }],
    queryFn: () => fetchPage({ limit: PAGE_SIZE, cursor }),
    placeholderData: keepPreviousData,
  });

  const emptyState = onClearFilters ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
      action={
        <Button variant="outline" onClick={onClearFilters}>
          {t('common.clearFilters')}
        </Button>
      }
    />
  ) : (
    empty
  );

  return (
    <QueryState query={query}>
      {({ items, next_cursor }) =>
        items.length === 0 && !cursor && !next_cursor ? (
          emptyState
        ) : (
          <div aria-busy={query.isPlaceholderData}>
            <DataTable {...tableProps} rows={items} getRowKey={row => row.id} />
            {(cursor || next_cursor) && (
              <Group justify="flex-end" gap="sm" mt="sm">
                <Text role="status" size="xs" c="dimmed">
                  {query.isPlaceholderData
                    ? t('common.loading')
                    : t('common.pageNumber', { number: cursors.length + 1 })}
                </Text>
                <Button
                  variant="light"
                  size="xs"
                  disabled={!cursor}
                  onClick={() => setCursors(cursors.slice(0, -1))}
                >
                  {t('common.previousPage')}
                </Button>
                <Button
                  variant="light"
                  size="xs"
                  disabled={!next_cursor}
                  onClick={() => {
                    if (next_cursor && !query.isPlaceholderData) {
                      setCursors([...cursors, next_cursor]);
                    }
                  }}
                >
                  {t('common.nextPage')}
                </Button>
              </Group>
            )}
          </div>
        )
      }
    </QueryState>
  );
}
