/** Sales in doubt, and outcomes that arrived after the seller left the result. Each opens its result. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters, useNow } from '../../hooks';
import { useTrackedSales } from '../../hooks/useSaleTracker';
import { hasPinCodes } from '../../services/sales/saleOrder';
import type { TrackedSale } from '../../services/sales/saleTracker';
import { describeOrder, describeOutcome } from '../../utils/saleText';
import { Card, Column, IconTile, ListRow } from '../common';
import { OUTCOME_APPEARANCE } from './outcomeAppearance';

const MAX_CARD_COUNT = 3;

/** A delivered recharge needs nothing more from the seller, so its card expires. */
const RECHARGE_CARD_LIFETIME_MS = 10 * 60_000;

function needsAttention(
  { attempt, isOutcomeSeen }: TrackedSale,
  now: Date,
): boolean {
  if (isOutcomeSeen || attempt.status === 'pending') {
    return false;
  }
  if (attempt.status === 'succeeded' && !hasPinCodes(attempt)) {
    return (
      now.getTime() - Date.parse(attempt.settled_at ?? attempt.created_at) <
      RECHARGE_CARD_LIFETIME_MS
    );
  }
  return true;
}

export function SaleOutcomeCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const now = useNow();
  const sales = useTrackedSales()
    .filter(sale => needsAttention(sale, now))
    .slice(0, MAX_CARD_COUNT);

  return sales.length > 0 ? (
    <Column gap="sm">
      {sales.map(({ attempt }) => (
        <Card
          key={attempt.client_request_id}
          onPress={() =>
            navigation.navigate('SaleResult', {
              clientRequestId: attempt.client_request_id,
            })
          }
        >
          <ListRow
            flush
            chevron
            leading={<IconTile {...OUTCOME_APPEARANCE[attempt.status]} />}
            title={describeOutcome(attempt, t)}
            subtitle={`${attempt.operator_name} · ${describeOrder(attempt, t, formatters)}`}
          />
        </Card>
      ))}
    </Column>
  ) : null;
}
