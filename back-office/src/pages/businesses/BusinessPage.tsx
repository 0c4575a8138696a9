/** One distributor or shop: its figures, details, children and movements, with the admin's actions. */
import { Anchor, Breadcrumbs, Text } from '@mantine/core';
import type { BusinessDetail } from '@ramal/core/admin';
import { useQuery } from '@tanstack/react-query';
import { ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { services } from '../../api';
import { Page, QueryState, SalesChartPanel, SplitRow } from '../../components';
import { BusinessActions } from './BusinessActions';
import { ChildrenPanel, DetailsPanel, MovementsPanel } from './BusinessPanels';
import { BusinessStatusBadge } from './BusinessStatusBadge';
import { BusinessNotices, BusinessStats } from './BusinessSummary';

async function fetchBusiness(id: string) {
  const [business, { days }] = await Promise.all([
    services.businessAdministration.getBusinessDetail({ params: { id } }),
    services.businesses.getBusinessDailySales({ params: { id } }),
  ]);
  return { business, days };
}

function AncestorLinks({ business }: { business: BusinessDetail | undefined }) {
  const { t } = useTranslation();
  return (
    <nav aria-label={t('businesses.position')}>
      <Breadcrumbs
        separator={<ChevronRight size={14} />}
        separatorMargin={6}
        mb={-8}
      >
        <Anchor component={Link} to="/distributors">
          {t('navigation.distributors')}
        </Anchor>
        {business?.ancestors.map(({ id, name }) => (
          <Anchor key={id} component={Link} to={`/distributors/${id}`}>
            {name}
          </Anchor>
        ))}
        {business && (
          <Text size="sm" c="dimmed" lh="sm" aria-current="page" truncate>
            {business.name}
          </Text>
        )}
      </Breadcrumbs>
    </nav>
  );
}

export function BusinessPage() {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['businessDetail', id],
    queryFn: () => fetchBusiness(id),
  });
  const loadedBusiness = query.data?.business;

  return (
    <Page
      key={id}
      title={loadedBusiness?.name ?? t('common.business')}
      subtitle={
        loadedBusiness &&
        t(
          loadedBusiness.is_distributor
            ? 'businesses.distributor'
            : 'businesses.shop',
        )
      }
      breadcrumbs={<AncestorLinks business={loadedBusiness} />}
      badges={
        loadedBusiness && <BusinessStatusBadge status={loadedBusiness.status} />
      }
      actions={loadedBusiness && <BusinessActions business={loadedBusiness} />}
    >
      <QueryState query={query}>
        {({ business, days }) => (
          <>
            <BusinessNotices business={business} />
            <BusinessStats business={business} days={days} />
            <SplitRow>
              <SalesChartPanel days={days} />
              <DetailsPanel business={business} />
            </SplitRow>
            {business.is_distributor && <ChildrenPanel business={business} />}
            <MovementsPanel business={business} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
