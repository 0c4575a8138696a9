/** A business's balance, credit and status, with the actions that its status allows. */

import type { Business } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks';
import {
  AppText,
  Button,
  Column,
  DisplayText,
  Grid,
  Notice,
  Row,
} from '../common';
import { BusinessStatusBadge } from './BusinessStatusBadge';
import { PendingInvitation } from './PendingInvitation';

type BusinessBalanceProps = { business: Business };

export function BusinessBalance({ business }: BusinessBalanceProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <>
      <Column>
        <Row wrap justify="space-between">
          <AppText variant="caption" color="muted">
            {t('common.balance')}
          </AppText>
          <BusinessStatusBadge status={business.status} />
        </Row>
        <DisplayText
          color={business.balance_minor < 0 ? 'danger' : 'text'}
          testID="business-balance"
        >
          {formatMoney(business.balance_minor)}
        </DisplayText>
        <AppText variant="caption" color="muted">
          {business.credit_limit_minor > 0
            ? t('businesses.creditLimitOf', {
                amount: formatMoney(business.credit_limit_minor),
              })
            : t('businesses.noCredit')}
        </AppText>
      </Column>
      {business.suspended_by && (
        <Notice
          tone="danger"
          icon={Ban}
          message={t(`businesses.suspendedBy.${business.suspended_by}`)}
        />
      )}
      <BalanceActions business={business} />
    </>
  );
}

function BalanceActions({ business }: BusinessBalanceProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: businessId, parent_business_id: parentId, status } = business;

  if (status === 'removed') {
    return <Notice tone="neutral" message={t('businesses.removedNotice')} />;
  }
  if (status === 'pending_activation') {
    return <PendingInvitation business={business} />;
  }
  if (!parentId) {
    return <Notice message={t('businesses.topLevelNotice')} />;
  }
  return (
    <Grid columnCount={2} gap="md">
      {(['transfer', 'reclaim'] as const).map(direction => (
        <Button
          key={direction}
          compact
          variant={direction === 'transfer' ? 'primary' : 'outline'}
          label={t(`transfers.${direction}.title`)}
          onPress={() =>
            navigation.navigate('Transfer', { businessId, parentId, direction })
          }
        />
      ))}
    </Grid>
  );
}
