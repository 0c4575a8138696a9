/** Replaces the admin's transaction PIN, such as one that the server's operator has just reset. */
import { zodResolver } from '@hookform/resolvers/zod';
import {
  changePinBodySchema,
  TRANSACTION_PIN_LENGTH,
  type ChangePinBody,
} from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { services } from '../../api';
import { FormDialog, showToast } from '../../components';
import { DigitsField } from './authFields';

const formSchema = changePinBodySchema
  .extend({ repeatedPin: z.string() })
  .refine(({ new_pin, repeatedPin }) => new_pin === repeatedPin, {
    path: ['repeatedPin'],
  });

export function ChangePinDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { current_pin: '', new_pin: '', repeatedPin: '' },
  });
  const change = useMutation({
    mutationFn: (body: ChangePinBody) => services.account.changePin({ body }),
    onSuccess() {
      showToast(t('auth.pinChanged'));
      onClose();
    },
  });
  const fieldProps = { control, length: TRANSACTION_PIN_LENGTH, secret: true };

  return (
    <FormDialog
      title={t('auth.changePin')}
      description={t('auth.pinHint')}
      size="24rem"
      submitLabel={t('common.save')}
      isPending={change.isPending}
      error={change.error}
      onSubmit={handleSubmit(({ current_pin, new_pin }) =>
        change.mutate({ current_pin, new_pin }),
      )}
      onClose={onClose}
    >
      <DigitsField
        {...fieldProps}
        name="current_pin"
        label={t('auth.currentPin')}
        autoFocus
      />
      <DigitsField {...fieldProps} name="new_pin" label={t('auth.newPin')} />
      <DigitsField
        {...fieldProps}
        name="repeatedPin"
        label={t('auth.repeatPin')}
        error={t('auth.pinMismatch')}
      />
    </FormDialog>
  );
}
