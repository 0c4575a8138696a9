/** The balance, when it was last synced, and today's sales. */

import type { Wallet } from '@ramal/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { SIZES } from '../../config/theme';
import { useFormatters, useLastSyncedText } from '../../hooks';
import { useTodaySalesText } from '../../hooks/useTodaySalesText';
import {
  AppText,
  Button,
  Column,
  DisplayText,
  Divider,
  HeroCard,
  Icon,
  Row,
  Stat,
  type Action,
} from '../common';

type BalanceHeroProps = {
  label: string;
  wallet: Pick<Wallet, 'balance_minor' | 'credit_limit_minor' | 'today'>;
  /** The query's `dataUpdatedAt`. */
  updatedAtMs: number;
  action?: Action;
};

export function BalanceHero({
  label,
  wallet,
  updatedAtMs,
  action,
}: BalanceHeroProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const lastSyncedText = useLastSyncedText(updatedAtMs);
  const todaySalesText = useTodaySalesText(wallet.today);
  const availableMinor = wallet.balance_minor + wallet.credit_limit_minor;

  return (
    <HeroCard>
      <Column>
        <AppText variant="caption" color="onHeroMuted">
          {label}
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
      <Row wrap justify="space-between">
        <Stat onHero label={t('home.soldToday')} value={todaySalesText} />
        {action && <Button variant="accent" {...action} />}
      </Row>
    </HeroCard>
  );
}
