/** Who did what, newest first. */
import {
  AUDIT_ACTIONS,
  auditFiltersSchema,
  type AuditLogEntry,
} from '@ramal/core/admin';
import { useQuery } from '@tanstack/react-query';
import { ScrollText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import {
  BusinessFilter,
  BusinessLink,
  CellText,
  DateTimeCell,
  DayRangeFilter,
  EmptyState,
  FilterBar,
  Page,
  PagedTable,
  Panel,
  SelectFilter,
  type Column,
} from '../../components';
import { useFilters } from '../../hooks';
import { useAuditSentence } from './useAuditSentence';

export function AuditLogPage() {
  const { t } = useTranslation();

  const getSentence = useAuditSentence();
  const { filters, setFilters, clearFilters } = useFilters(
    auditFiltersSchema.shape,
  );
  const adminsQuery = useQuery({
    queryKey: ['admins'],
    queryFn: () => services.auditLog.listAdmins(),
  });

  const actionOptions = AUDIT_ACTIONS.map(value => ({
    value,
    label: t(`audit.actions.${value}`),
  })).sort((first, second) => first.label.localeCompare(second.label));
  const adminOptions = (adminsQuery.data?.admins ?? []).map(admin => ({
    value: admin.id,
    label: admin.display_name,
  }));
  const columns: Column<AuditLogEntry>[] = [
    {
      header: t('common.date'),
      render: entry => <DateTimeCell instant={entry.created_at} />,
    },
    {
      header: t('audit.actor'),
      kind: 'singleLine',
      render: ({ actor_name, actor_role }) =>
        actor_role ? (
          <CellText detail={t(`audit.roles.${actor_role}`)}>
            {actor_name || t('deletionRequests.erasedPerson')}
          </CellText>
        ) : (
          <CellText>{t('audit.system')}</CellText>
        ),
    },
    { header: t('audit.description'), render: getSentence },
    {
      header: t('common.business'),
      secondary: true,
      render: ({ business_id, business_name }) =>
        business_id && <BusinessLink id={business_id} name={business_name} />,
    },
  ];

  return (
    <Page title={t('navigation.auditLog')} subtitle={t('audit.subtitle')}>
      <FilterBar>
        <SelectFilter
          label={t('audit.action')}
          emptyLabel={t('audit.allActions')}
          options={actionOptions}
          value={filters.action}
          onChange={action => setFilters({ action })}
        />
        <SelectFilter
          label={t('audit.actor')}
          emptyLabel={t('audit.anyone')}
          options={adminOptions}
          value={filters.actor_user_id}
          onChange={actor_user_id => setFilters({ actor_user_id })}
        />
        <BusinessFilter
          value={filters.business_id}
          onChange={business_id => setFilters({ business_id })}
        />
        <DayRangeFilter value={filters} onChange={setFilters} />
      </FilterBar>
      <Panel>
        <PagedTable
          label={t('navigation.auditLog')}
          columns={columns}
          queryKey={['auditLog', filters]}
          fetchPage={page =>
            services.auditLog.listAuditEntries({
              query: { ...filters, ...page },
            })
          }
          empty={
            <EmptyState
              icon={ScrollText}
              title={t('audit.empty')}
              message={t('audit.emptyHint')}
            />
          }
          onClearFilters={clearFilters}
        />
      </Panel>
    </Page>
  );
}
