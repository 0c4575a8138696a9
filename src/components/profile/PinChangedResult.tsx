/** The last screen of changing or resetting the transaction PIN. */

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button, ResultHero, Screen, Spacer } from '../common';

export function PinChangedResult() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Spacer />
      <ResultHero
        icon={Check}
        tone="success"
        title={t('profile.pin.changed')}
        subtitle={t('profile.pin.changedMessage')}
      />
      <Spacer />
    </Screen>
  );
}
