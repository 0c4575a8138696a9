/** One PIN code, masked until revealed. Copy and share use the real code either way. */

import type { PinCode } from '@ramal/core';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks';
import { useTextActions } from '../../hooks/useTextActions';
import { AppText, Card, IconButton, Row } from '../common';

type PinCodeCardProps = {
  /** Starts at 1. */
  position: number;
  pinCount: number;
  /** Undefined until the sale's codes are loaded. */
  pin: PinCode | undefined;
  loadPin: () => Promise<PinCode | undefined>;
  formatCustomerText: (pin: PinCode) => string;
};

type PinAction = 'reveal' | 'copy' | 'share';

const MASK = '•••• •••• ••••';

export function PinCodeCard({
  position,
  pinCount,
  pin,
  loadPin,
  formatCustomerText,
}: PinCodeCardProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { copyText, shareText } = useTextActions();
  const [isRevealed, setIsRevealed] = useState(false);
  const [loadingAction, setLoadingAction] = useState<PinAction>();
  const revealedPin = isRevealed ? pin : undefined;
  const details = [
    pin?.serial && t('pinCodes.serial', { serial: pin.serial }),
    pin?.expires_on && t('pinCodes.expiry', { day: formatDay(pin.expires_on) }),
  ].filter(Boolean);

  function getActionProps(
    action: PinAction,
    handlePin: (pin: PinCode) => void,
  ) {
    return {
      loading: !pin && loadingAction === action,
      async onPress() {
        setLoadingAction(action);
        const loadedPin = await loadPin();
        setLoadingAction(undefined);
        if (loadedPin) {
          handlePin(loadedPin);
        }
      },
    };
  }

  return (
    <Card gap="xs">
      <Row wrap gap="sm" justify="space-between">
        <AppText variant="label" color="muted">
          {t('pinCodes.position', { position, pinCount })}
        </AppText>
        <Row gap="sm">
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'pinCodes.hide' : 'pinCodes.reveal', {
              position,
            })}
            {...getActionProps('reveal', () => setIsRevealed(!isRevealed))}
          />
          <IconButton
            icon={Copy}
            label={t('pinCodes.copy', { position })}
            {...getActionProps('copy', loadedPin =>
              copyText(formatCustomerText(loadedPin)),
            )}
          />
          <IconButton
            icon={Share2}
            label={t('pinCodes.share', { position })}
            {...getActionProps('share', loadedPin =>
              shareText(formatCustomerText(loadedPin)),
            )}
          />
        </Row>
      </Row>
      <AppText
        variant="title"
        selectable={isRevealed}
        aria-hidden={!isRevealed}
        testID="pin-code"
      >
        {revealedPin?.code ?? MASK}
      </AppText>
      {details.length > 0 && (
        <AppText variant="caption" color="muted">
          {details.join(' · ')}
        </AppText>
      )}
      {revealedPin?.instructions ? (
        <AppText variant="caption" color="muted">
          {revealedPin.instructions}
        </AppText>
      ) : null}
    </Card>
  );
}
