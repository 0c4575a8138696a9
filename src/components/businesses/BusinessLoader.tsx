/** Renders the screen of a business or, until the business is known, its loading or error state. */

import type { Business } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../hooks/useBusinesses';
import { QueryState } from '../app';
import { Screen, ScreenHeader } from '../common';

type BusinessLoaderProps = {
  businessId: string;
  children: (business: Business) => ReactNode;
};

export function BusinessLoader({
  businessId,
  children: renderScreen,
}: BusinessLoaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useBusiness(businessId);
  if (query.data) {
    return renderScreen(query.data);
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('app.tabs.Businesses')}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
