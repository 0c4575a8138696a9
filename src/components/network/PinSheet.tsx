/** Confirms an action with the transaction PIN, under a summary of what will change. */

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionRestriction } from '../../hooks/useActionRestriction';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { usePinLock } from '../../hooks/usePinLock';
import { usePinSubmission } from '../../hooks/usePinSubmission';
import { Button, Card, Notice, PinPad, Sheet } from '../common';
import { PinLockNotice } from './PinLockNotice';

type PinSheetProps = {
  visible: boolean;
  title: string;
  /** DetailRows. */
  children: ReactNode;
  /** Closes the sheet on success. A rejection is shown in the sheet. */
  onSubmit: (pin: string) => Promise<void>;
  onClose: () => void;
  onHidden?: () => void;
};

export function PinSheet({
  children,
  onSubmit,
  onHidden,
  ...sheetProps
}: PinSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const submission = usePinSubmission(onSubmit);
  const pinLock = usePinLock();
  const restriction = useActionRestriction() ?? pinLock.reason;
  const { deferAction, runDeferredAction } = useDeferredAction();
  // The action's live update can precede its response, and would show the amount moved twice.
  const [submittedSummary, setSubmittedSummary] = useState<ReactNode>();

  function submitPin(pin: string) {
    setSubmittedSummary(children);
    submission.submitPin(pin);
  }

  function requestPinReset() {
    deferAction(() => navigation.navigate('ResetPin'));
    sheetProps.onClose();
  }

  function handleHidden() {
    submission.clearError();
    onHidden?.();
    runDeferredAction();
  }

  return (
    <Sheet
      {...sheetProps}
      dismissible={!submission.isPending}
      onHidden={handleHidden}
    >
      <Card variant="panel">
        {submission.isPending ? submittedSummary : children}
      </Card>
      <PinLockNotice />
      {submission.failureMessage && (
        <Notice tone="danger" message={submission.failureMessage} />
      )}
      <PinPad
        label={t('network.pin.enter')}
        hint={restriction}
        error={restriction ? undefined : submission.wrongPinMessage}
        disabled={restriction !== undefined}
        loading={submission.isPending}
        onComplete={submitPin}
      />
      <Button
        variant="link"
        label={t('network.pin.forgot')}
        disabled={submission.isPending}
        onPress={requestPinReset}
      />
    </Sheet>
  );
}
