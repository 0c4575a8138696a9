/** Follows unsettled sales on every signed-in screen. Renders nothing. */

import { saleSchema, type Sale } from '@ramal/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, useNow, useServices } from '../../hooks';
import { useSaleTracker, useTrackedSales } from '../../hooks/useSaleTracker';
import { navigationRef } from '../../navigation/navigationRef';
import {
  isFailed,
  isSettled,
  type SaleAttempt,
} from '../../services/sales/saleOrder';
import { logError } from '../../utils/logError';
import { describeOrder, describeOutcome } from '../../utils/saleText';
import { useSnackbar } from '../common';

/** How long a customer is likely to wait at the counter. */
const FAST_POLL_DURATION_MS = 2 * 60_000;
const FAST_POLL_INTERVAL_MS = 3_000;
const SLOW_POLL_INTERVAL_MS = 30_000;

export function SaleMonitor() {
  useInterruptedSale();
  useOutcomeAnnouncements();
  return useTrackedSales().map(
    ({ attempt }) =>
      attempt.status === 'pending' && (
        <PendingSalePoller key={attempt.id} sale={attempt} />
      ),
  );
}

/** Polls `sale` in case live updates are down. The tracker writes the response to the cache. */
function PendingSalePoller({ sale }: { sale: Sale }) {
  const tracker = useSaleTracker();
  const services = useServices();
  const ageMs = useNow().getTime() - Date.parse(sale.created_at);
  useQuery({
    queryKey: ['pendingSaleStatus', sale.id],
    async queryFn() {
      const current = saleSchema.parse(
        await services.transactions.getTransaction({ params: { id: sale.id } }),
      );
      await tracker.applySale(current);
      return current.status;
    },
    refetchInterval:
      ageMs < FAST_POLL_DURATION_MS
        ? FAST_POLL_INTERVAL_MS
        : SLOW_POLL_INTERVAL_MS,
  });
  return null;
}

/** Opens the result of the sale that was in doubt when the app last stopped. */
function useInterruptedSale(): void {
  const tracker = useSaleTracker();
  useEffect(() => {
    async function openResult(): Promise<void> {
      const clientRequestId = (await tracker.restoration).at(
        -1,
      )?.client_request_id;
      if (
        clientRequestId &&
        tracker.findSale(clientRequestId)?.isOutcomeSeen === false
      ) {
        navigationRef.navigate('SaleResult', { clientRequestId });
      }
    }
    openResult().catch(logError);
  }, [tracker]);
}

/** Announces a resolved sale that the seller has left. The server notifies only of pending ones. */
function useOutcomeAnnouncements(): void {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const showSnackbar = useSnackbar();
  const { lastResolvedSale } = useSaleTracker();

  const announceOutcome = useEffectEvent((attempt: SaleAttempt) => {
    const message = t('sale.result.announcement', {
      outcome: describeOutcome(attempt, t),
      description: describeOrder(attempt, t, formatters),
    });
    if (isFailed(attempt)) {
      showSnackbar(`${message} ${t('sale.result.notCharged')}`, 'danger');
    } else {
      showSnackbar(message);
    }
  });

  useEffect(
    () =>
      lastResolvedSale.subscribe(() => {
        const attempt = lastResolvedSale.getValue();
        if (attempt && isSettled(attempt)) {
          announceOutcome(attempt);
        }
      }),
    [lastResolvedSale],
  );
}
