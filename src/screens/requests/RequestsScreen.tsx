/** The Requests tab: the requests that wait for the user, those decided, and the business's own. */

import type { BalanceRequest } from '@ramal/core';
import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, PagedList } from '../../components/app';
import {
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/common';
import { SuspensionNotice } from '../../components/network';
import {
  ApprovalSheet,
  CancellationSheet,
  RejectionSheet,
  RequestActions,
  RequestCard,
  type RequestAction,
} from '../../components/requests';
import { TransferNotices } from '../../components/transfers';
import { useAccount, useFormatters, useWatchedRecord } from '../../hooks';
import {
  useBalanceRequests,
  useOpenRequestTotals,
} from '../../hooks/useBalanceRequests';
import type { TabParamList } from '../../navigation/types';
import {
  getRequestListKey,
  type RequestView,
} from '../../services/queries/balanceRequests';

function useSubtitle(): string {
  const { t } = useTranslation();
  const { formatMoney, formatCount } = useFormatters();
  const { role, business } = useAccount();
  const totals = useOpenRequestTotals();
  if (role === 'seller') {
    return t('requests.sellerSubtitle', { name: business?.parent_name ?? '' });
  }
  return totals?.request_count
    ? t('requests.waiting', {
        requestCount: formatCount(totals.request_count),
        amount: formatMoney(totals.amount_minor),
      })
    : t('requests.distributorSubtitle');
}

export function RequestsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitle = useSubtitle();
  const { role, business } = useAccount();
  const hasParent = Boolean(business?.parent_business_id);
  const views: RequestView[] = hasParent
    ? ['open', 'decided', 'sent']
    : ['open', 'decided'];
  const { params } = useRoute<RouteProp<TabParamList, 'Requests'>>();
  const view = role === 'seller' ? 'sent' : (params?.view ?? 'open');
  const query = useBalanceRequests(view);
  useWatchedRecord(`requests:${view}`);
  // The request outlives `action`, so that its sheet stays mounted while it closes.
  const [selectedRequest, setSelectedRequest] = useState<BalanceRequest>();
  const [action, setAction] = useState<RequestAction | null>(null);

  function showView(nextView: RequestView) {
    navigation.navigate('Tabs', {
      screen: 'Requests',
      params: { view: nextView },
    });
  }

  const newRequestAction = {
    label: t('requests.new'),
    onPress() {
      showView('sent');
      navigation.navigate('BalanceRequestForm');
    },
  };

  function renderRequest(request: BalanceRequest) {
    return (
      <RequestCard request={request}>
        {request.status === 'open' && (
          <RequestActions
            request={request}
            onAction={chosenAction => {
              setSelectedRequest(request);
              setAction(chosenAction);
            }}
          />
        )}
      </RequestCard>
    );
  }

  function renderSheets(request: BalanceRequest) {
    const sheetProps = { request, onClose: () => setAction(null) };
    return (
      <Fragment key={request.id}>
        <ApprovalSheet {...sheetProps} visible={action === 'approve'} />
        <RejectionSheet {...sheetProps} visible={action === 'reject'} />
        <CancellationSheet {...sheetProps} visible={action === 'cancel'} />
      </Fragment>
    );
  }

  return (
    <Screen
      scrollable={false}
      testID="requests"
      header={
        <ScreenHeader
          title={t('app.tabs.Requests')}
          subtitle={subtitle}
          right={
            hasParent && (
              <IconButton variant="filled" icon={Plus} {...newRequestAction} />
            )
          }
        />
      }
    >
      <PagedList
        query={query}
        queryKey={getRequestListKey(view)}
        separator="gap"
        renderItem={renderRequest}
        header={
          <>
            <OfflineBanner />
            <SuspensionNotice />
            <TransferNotices />
            {role !== 'seller' && (
              <SegmentedControl
                options={views.map(value => ({
                  value,
                  label: t(`requests.views.${value}`),
                }))}
                value={view}
                onChange={showView}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={HandCoins}
            title={t(`requests.empty.${view}.title`)}
            message={t(`requests.empty.${view}.message`)}
            action={
              view === 'sent'
                ? { ...newRequestAction, label: t('requests.form.title') }
                : undefined
            }
          />
        }
      />
      {selectedRequest && renderSheets(selectedRequest)}
    </Screen>
  );
}
