/** Home's header: the user's first name, their business and the button to Profile. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks';
import { AvatarButton, ScreenHeader } from '../common';
import { NotificationBell } from '../notifications';

export function HomeGreeting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { display_name, business, role } = useAccount();
  const [firstName] = display_name.split(' ');

  return (
    <ScreenHeader
      title={t('home.greeting', { name: firstName ?? display_name })}
      subtitle={business?.name ?? t(`app.roles.${role}`)}
      right={
        <>
          <NotificationBell />
          <AvatarButton
            name={display_name}
            label={t('home.openProfile')}
            onPress={() => navigation.navigate('Profile')}
          />
        </>
      }
    />
  );
}
