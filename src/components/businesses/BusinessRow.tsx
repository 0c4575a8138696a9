/** A business in a list. It opens the business's detail. */

import type { Business } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useFormatters, useNow } from '../../hooks';
import { Avatar, ListRow } from '../common';
import { BusinessStatusBadge } from './BusinessStatusBadge';

type BusinessRowProps = { business: Business; showStatus?: boolean };

export const BusinessRow = memo(function BusinessRowContent({
  business,
  showStatus = true,
}: BusinessRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatRelativeTime } = useFormatters();
  const now = useNow();
  const isAdmin = useAccount().role === 'admin';

  const lastSale = business.last_sale_at
    ? t('businesses.lastSale', {
        relativeTime: formatRelativeTime(business.last_sale_at, now),
      })
    : t('businesses.noSales');
  const position = [
    business.is_distributor && t('app.roles.distributor'),
    isAdmin && business.parent_name,
  ].filter(Boolean);

  return (
    <ListRow
      leading={<Avatar name={business.name} />}
      title={business.name}
      subtitle={
        position.length > 0 ? `${position.join(' · ')}\n${lastSale}` : lastSale
      }
      value={formatMoney(business.balance_minor)}
      valueColor={business.balance_minor < 0 ? 'danger' : 'text'}
      detail={showStatus && <BusinessStatusBadge status={business.status} />}
      onPress={() =>
        navigation.navigate('BusinessDetail', { businessId: business.id })
      }
    />
  );
});
