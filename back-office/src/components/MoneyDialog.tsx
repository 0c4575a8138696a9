/**
 * A dialog that moves money: a form, then a summary confirmed with the PIN. Every attempt
 * carries the same client_request_id, so a retry can never apply the action twice.
 */
import { Paper } from '@mantine/core';
import {
  getErrorDetails,
  isRefusal,
  TRANSACTION_PIN_LENGTH,
} from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLockout } from '../hooks';
import { DetailList, type Detail } from './DetailList';
import { DigitsInput } from './DigitsInput';
import { FormDialog } from './FormDialog';
import { Notice } from './Notice';
import { showToast } from './showToast';

interface MoneySummary {
  details: Detail[];
  warning?: string;
}

interface MoneyDialogProps<Fields extends FieldValues, Values> {
  title: string;
  description?: string;
  form: UseFormReturn<Fields, unknown, Values>;
  /** May load current balances. It runs each time the admin asks to review. */
  getSummary(values: Values): MoneySummary | Promise<MoneySummary>;
  confirmLabel: string;
  destructive?: boolean;
  sendRequest(
    values: Values,
    confirmation: { client_request_id: string; pin: string },
  ): Promise<unknown>;
  successMessage: string;
  onClose(): void;
  /** The form's fields. */
  children: ReactNode;
}

export function MoneyDialog<Fields extends FieldValues, Values>({
  title,
  description,
  form,
  getSummary,
  confirmLabel,
  destructive,
  sendRequest,
  successMessage,
  onClose,
  children,
}: MoneyDialogProps<Fields, Values>) {
  const { t } = useTranslation();
  const [clientRequestId] = useState(() => crypto.randomUUID());
  const [pin, setPin] = useState('');
  const [failureCount, setFailureCount] = useState(0);
  const { isDirty } = form.formState;

  const review = useMutation({
    mutationFn: async (values: Values) => ({
      values,
      ...(await getSummary(values)),
    }),
  });
  const confirmation = useMutation({
    mutationFn: (values: Values) =>
      sendRequest(values, { client_request_id: clientRequestId, pin }),
    onSuccess() {
      showToast(successMessage);
      onClose();
    },
    onError() {
      setPin('');
      setFailureCount(count => count + 1);
    },
  });
  const { error } = confirmation;
  const { isLockoutError, isLocked, remainingTime } = useLockout(error);
  const attemptsLeft = getErrorDetails(error).attempts_left;
  const isInDoubt = error !== null && !isRefusal(error);

  function returnToForm() {
    setPin('');
    review.reset();
    confirmation.reset();
  }

  if (!review.data) {
    return (
      <FormDialog
        title={title}
        description={description}
        submitLabel={t('common.moneyDialog.review')}
        isDirty={isDirty}
        isPending={review.isPending}
        error={review.error}
        onSubmit={form.handleSubmit(values => review.mutate(values))}
        onClose={onClose}
      >
        {children}
      </FormDialog>
    );
  }

  const { values, details, warning } = review.data;
  return (
    <FormDialog
      title={title}
      submitLabel={confirmLabel}
      destructive={destructive}
      submitDisabled={pin.length < TRANSACTION_PIN_LENGTH}
      isDirty={isDirty && !isInDoubt}
      isPending={confirmation.isPending}
      error={isInDoubt || isLockoutError || attemptsLeft ? null : error}
      onSubmit={() => confirmation.mutate(values)}
      onBack={isInDoubt ? undefined : returnToForm}
      onClose={onClose}
    >
      <Paper bg="var(--ramal-panel)" p="md">
        <DetailList details={details} />
      </Paper>
      {warning && <Notice tone="warning">{warning}</Notice>}
      <DigitsInput
        // Remounts after a failure, which moves the focus back to the first box.
        key={failureCount}
        label={t('common.moneyDialog.pin')}
        length={TRANSACTION_PIN_LENGTH}
        secret
        autoFocus
        disabled={isLocked}
        value={pin}
        onChange={setPin}
        error={
          attemptsLeft
            ? t('common.moneyDialog.wrongPin', { count: attemptsLeft })
            : undefined
        }
      />
      {isLocked && (
        <Notice tone="danger">
          {t('common.moneyDialog.pinLocked', { time: remainingTime })}
        </Notice>
      )}
      {isInDoubt && (
        <Notice tone="warning">{t('common.moneyDialog.inDoubt')}</Notice>
      )}
    </FormDialog>
  );
}
