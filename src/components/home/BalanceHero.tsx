/** The balance, when it was last synced, and today's sales. */

import type { Wallet } from '@ramal/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { SIZES } from '../../config/theme';
import { useFormatters, useLastSyncedText, useNow } from '../../hooks';
import {
  AppText,
  Column,
  DisplayText,
  Divider,
  HeroCard,
  Icon,
  Row,
  Stat,
} from '../common';

type BalanceHeroProps = {
  wallet: Wallet;
  /** The wallet query's `dataUpdatedAt`. */
  updatedAtMs: number;
};

const NO_SALES = { sale_count: 0, face_value_minor: 0 };

export function BalanceHero({ wallet, updatedAtMs }: BalanceHeroProps) {
  const { t } = useTranslation();
  const { formatMoney, formatCount, getDay } = useFormatters();
  const lastSyncedText = useLastSyncedText(updatedAtMs);
  // A cached wallet can hold the totals of an earlier day.
  const sales = wallet.today.day === getDay(useNow()) ? wallet.today : NO_SALES;
  const availableMinor = wallet.balance_minor + wallet.credit_limit_minor;

  return (
    <HeroCard>
      <Column>
        <AppText variant="caption" color="onHeroMuted">
          {t('common.balance')}
        </AppText>
        <DisplayText color="onHero" testID="home-balance">
          {formatMoney(wallet.balance_minor)}
        </DisplayText>
        {wallet.credit_limit_minor > 0 && (
          <AppText variant="label" color="onHero">
            {t('home.availableWithCredit', {
              amount: formatMoney(Math.max(availableMinor, 0)),
            })}
          </AppText>
        )}
        <Row gap="sm">
          <Icon icon={RefreshCw} color="onHeroMuted" size={SIZES.iconSmall} />
          <Column fill>
            <AppText variant="caption" color="onHeroMuted">
              {lastSyncedText}
            </AppText>
          </Column>
        </Row>
      </Column>
      <Divider onHero />
      <Stat
        onHero
        label={t('home.soldToday')}
        value={t('home.salesTotal', {
          count: sales.sale_count,
          saleCount: formatCount(sales.sale_count),
          total: formatMoney(sales.face_value_minor),
        })}
      />
    </HeroCard>
  );
}
