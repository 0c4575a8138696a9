/** The user's name, role and settings. A tab for sellers, a pushed screen for other roles. */

import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Avatar,
  Badge,
  Card,
  ListRow,
  MenuRow,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components/common';
import {
  NotificationHint,
  NotificationSettingsRow,
} from '../../components/notifications';
import {
  DeletionRow,
  LanguageRow,
  LowBalanceRow,
  SignOutRow,
} from '../../components/profile';
import { useAccount, usePlatform } from '../../hooks';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = usePlatform();
  const { display_name, business, email, role } = useAccount();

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
      <NotificationHint />
      <RowGroup>
        <MenuRow
          icon={KeyRound}
          label={t('profile.pin.title')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <MenuRow
          icon={Lock}
          label={t('profile.security')}
          onPress={() => navigation.navigate('Security')}
        />
        <NotificationSettingsRow />
        {business && <LowBalanceRow />}
        <LanguageRow />
        <MenuRow
          icon={ShieldCheck}
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SignOutRow />
        <DeletionRow />
      </RowGroup>
      <AppText variant="caption" color="muted" align="center">
        {t('profile.version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}
