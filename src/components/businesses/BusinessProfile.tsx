/** A business's contact details and, for an admin, its links up and down the tree. */

import { formatPhone, type Business } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import Network from 'lucide-react-native/icons/network';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useAccount, useFormatters } from '../../hooks';
import type { MainScreenProps } from '../../navigation/types';
import {
  Card,
  Column,
  DetailRow,
  MenuRow,
  RowGroup,
  SectionHeader,
} from '../common';

type BusinessProfileProps = { business: Business };

export function BusinessProfile({ business }: BusinessProfileProps) {
  const { t } = useTranslation();
  const { formatDay, formatMoney, getDay } = useFormatters();
  const isAdmin = useAccount().role === 'admin';
  const rows = [
    { label: t('businesses.fields.tax_id'), value: business.tax_id },
    { label: t('businesses.fields.phone'), value: formatPhone(business.phone) },
    { label: t('businesses.fields.email'), value: business.email },
    {
      label: t('businesses.creditAllowance'),
      value:
        business.is_distributor && formatMoney(business.credit_allowance_minor),
    },
    {
      label: t('businesses.affiliatedOn'),
      value: formatDay(getDay(business.created_at)),
    },
  ];

  return (
    <Column gap="sm">
      <SectionHeader title={t('businesses.details')} />
      <Card>
        {rows.map(({ label, value }) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </Card>
      {isAdmin && <TreeLinks business={business} />}
    </Column>
  );
}

function TreeLinks({ business }: BusinessProfileProps) {
  const { t } = useTranslation();
  const navigation =
    useNavigation<MainScreenProps<'BusinessDetail'>['navigation']>();
  const { id, name, parent_business_id: parentId } = business;
  return (
    <RowGroup>
      {parentId !== null && (
        <MenuRow
          icon={Network}
          label={t('app.roles.distributor')}
          description={business.parent_name ?? undefined}
          onPress={() =>
            navigation.push('BusinessDetail', { businessId: parentId })
          }
        />
      )}
      {business.is_distributor && (
        <MenuRow
          icon={Store}
          label={t('businesses.subtitle')}
          onPress={() =>
            navigation.push('ChildBusinesses', { parent: { id, name } })
          }
        />
      )}
    </RowGroup>
  );
}
