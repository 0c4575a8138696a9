/** One managed business: its balance, sales, recent movements and details. */

import type { Business } from '@ramal/core';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, QueryState } from '../../components/app';
import {
  BusinessBalance,
  BusinessLoader,
  BusinessMenu,
  BusinessProfile,
  SalesChart,
} from '../../components/businesses';
import { Screen, ScreenHeader, Skeleton } from '../../components/common';
import { RecentTransactions } from '../../components/history';
import { TransferNotices } from '../../components/transfers';
import { useIsOnline } from '../../hooks';
import { useDailySales } from '../../hooks/useBusinesses';
import type { MainScreenProps } from '../../navigation/types';
import { BUSINESSES_QUERY_KEY } from '../../services/queries/businesses';
import { invalidateBusinessTransactions } from '../../services/queries/transactions';

const CHART_HEIGHT = 222;

export function BusinessDetailScreen({
  navigation,
  route,
}: MainScreenProps<'BusinessDetail'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { businessId } = route.params;
  const dailySalesQuery = useDailySales(businessId);
  // Offline, the movements section already says that the data is not saved.
  const isChartVisible = useIsOnline() || dailySalesQuery.data !== undefined;

  function refreshBusiness() {
    invalidateBusinessTransactions(queryClient, businessId);
    return queryClient.invalidateQueries({ queryKey: BUSINESSES_QUERY_KEY });
  }

  function renderScreen(business: Business) {
    return (
      <Screen
        header={
          <ScreenHeader
            title={business.name}
            subtitle={[business.city, business.contact_name]
              .filter(Boolean)
              .join(' · ')}
            onBack={navigation.goBack}
            right={<BusinessMenu business={business} />}
          />
        }
        onRefresh={refreshBusiness}
        testID="business-detail"
      >
        <OfflineBanner />
        <TransferNotices businessId={businessId} />
        <BusinessBalance business={business} />
        {business.status !== 'pending_activation' && (
          <>
            {isChartVisible && (
              <QueryState
                query={dailySalesQuery}
                skeleton={<Skeleton height={CHART_HEIGHT} />}
              >
                {({ days }) => <SalesChart days={days} />}
              </QueryState>
            )}
            <RecentTransactions
              title={t('businesses.recentMovements')}
              businessId={businessId}
              onSeeAll={() =>
                navigation.navigate('BusinessHistory', {
                  businessId,
                  businessName: business.name,
                })
              }
            />
          </>
        )}
        <BusinessProfile business={business} />
      </Screen>
    );
  }

  return (
    <BusinessLoader businessId={businessId}>{renderScreen}</BusinessLoader>
  );
}
