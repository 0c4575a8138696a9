/** A balance request: who and how much, its note and outcome, and the actions passed as children. */

import type { BalanceRequest } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../config/theme';
import { useAccount, useFormatters, useNow } from '../../hooks';
import { AppText, Avatar, Badge, Card, ListRow } from '../common';

type RequestCardProps = { request: BalanceRequest; children?: ReactNode };

const STATUS_TONES: Record<BalanceRequest['status'], Tone> = {
  open: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function RequestCard({ request, children }: RequestCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, business_id } = useAccount();
  const { formatMoney, formatRelativeTime } = useFormatters();
  const now = useNow();
  const { status, note, rejection_reason, business_balance_minor } = request;
  const isIncoming = request.business_id !== business_id;
  const counterpartyName = isIncoming
    ? request.business_name
    : request.distributor_name;

  const subtitleParts = [formatRelativeTime(request.created_at, now)];
  if (isIncoming && business_balance_minor !== null) {
    subtitleParts.push(
      t(business_balance_minor < 0 ? 'requests.owes' : 'requests.has', {
        amount: formatMoney(Math.abs(business_balance_minor)),
      }),
    );
  }
  if (role === 'admin') {
    subtitleParts.push(
      t('requests.addressedTo', { name: request.distributor_name }),
    );
  }

  return (
    <Card gap="md" testID="request-card">
      <ListRow
        flush
        leading={<Avatar name={counterpartyName} />}
        title={counterpartyName}
        subtitle={subtitleParts.join(' · ')}
        value={formatMoney(request.amount_minor)}
        detail={
          (!isIncoming || status !== 'open') && (
            <Badge
              tone={STATUS_TONES[status]}
              label={t(`requests.statuses.${status}`)}
            />
          )
        }
        onPress={
          isIncoming
            ? () =>
                navigation.navigate('BusinessDetail', {
                  businessId: request.business_id,
                })
            : undefined
        }
      />
      {note ? (
        <Card variant="panel">
          <AppText variant="detail">{note}</AppText>
        </Card>
      ) : null}
      {rejection_reason ? (
        <AppText variant="detail" color="muted">
          {t('requests.rejectionReason', { reason: rejection_reason })}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}
