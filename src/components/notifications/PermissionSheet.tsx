/** Gives the reason for notifications before the system's prompt, once per sign-in. */

import BellRing from 'lucide-react-native/icons/bell-ring';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useNotificationSettings } from '../../hooks';
import {
  AppText,
  Button,
  Column,
  Divider,
  IconTile,
  Row,
  Sheet,
} from '../common';
import { StayConnectedRow } from './StayConnectedRow';

export function PermissionSheet() {
  const { t } = useTranslation();
  const { role } = useAccount();
  const {
    permission,
    preferences,
    canStayConnected,
    updatePreferences,
    enableNotifications,
  } = useNotificationSettings();
  const [staysConnected, setStaysConnected] = useState(canStayConnected);
  const isAccepted = useRef(false);

  function acceptPrompt() {
    isAccepted.current = true;
    updatePreferences({ hasAnsweredPrompt: true, staysConnected });
  }

  function declinePrompt() {
    updatePreferences({ hasAnsweredPrompt: true });
  }

  function requestIfAccepted() {
    if (isAccepted.current) {
      void enableNotifications();
    }
  }

  return (
    <Sheet
      visible={
        permission === 'undetermined' &&
        preferences?.hasAnsweredPrompt === false
      }
      title={t('notifications.prompt.title')}
      onClose={declinePrompt}
      onHidden={requestIfAccepted}
      footer={
        <>
          <Button
            label={t('notifications.prompt.accept')}
            onPress={acceptPrompt}
          />
          <Button
            variant="outline"
            label={t('notifications.prompt.decline')}
            onPress={declinePrompt}
          />
        </>
      }
    >
      <Row>
        <IconTile icon={BellRing} tone="brand" />
        <Column fill>
          <AppText>{t(`notifications.prompt.reasons.${role}`)}</AppText>
        </Column>
      </Row>
      {canStayConnected && (
        <Column gap="none">
          <Divider />
          <StayConnectedRow
            value={staysConnected}
            onChange={setStaysConnected}
          />
        </Column>
      )}
    </Sheet>
  );
}
