/** The user's name, role and settings. A tab for sellers, a pushed screen for other roles. */

import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Card,
  ConfirmSheet,
  ListRow,
  MenuRow,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { useAccount, useRuntime } from '../../hooks';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionManager } = useRuntime();
  const { display_name, business, email, role } = useAccount();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('app.tabs.Profile')}
          onBack={role === 'seller' ? undefined : navigation.goBack}
        />
      }
    >
      <Card>
        <ListRow
          flush
          leading={<Avatar name={display_name} />}
          title={display_name}
          subtitle={business?.name ?? email}
          detail={<Badge tone="brand" label={t(`app.roles.${role}`)} />}
        />
      </Card>
      <RowGroup>
        <MenuRow
          icon={LogOut}
          label={t('profile.signOut')}
          onPress={() => setIsSignOutVisible(true)}
        />
      </RowGroup>
      <ConfirmSheet
        visible={isSignOutVisible}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        onConfirm={() => sessionManager.signOut()}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}
