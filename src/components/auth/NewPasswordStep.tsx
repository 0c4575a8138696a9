/** The step of activation and of a password reset that chooses the password. */

import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema } from '@ramal/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFieldProps } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import { AttemptButton } from './Attempt';
import { NewPasswordField } from './CredentialFields';
import { StepScreen, type StepFlowProps } from './StepScreen';

const formSchema = z.object({ password: newPasswordSchema });

type NewPasswordStepProps = StepFlowProps & {
  message: string;
  initialPassword?: string;
  submitLabel: string;
  submitPassword: (password: string) => Promise<unknown>;
};

export function NewPasswordStep({
  initialPassword = '',
  submitLabel,
  submitPassword,
  ...stepProps
}: NewPasswordStepProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: initialPassword },
  });
  const passwordProps = useFieldProps(control, 'password');
  const attempt = useAttempt(submitPassword);
  const submitForm = handleSubmit(({ password }) => attempt.submit(password));

  return (
    <StepScreen
      {...stepProps}
      heading={t('auth.choosePassword')}
      footer={
        <AttemptButton
          attempt={attempt}
          label={submitLabel}
          onPress={submitForm}
        />
      }
    >
      <NewPasswordField
        {...passwordProps}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </StepScreen>
  );
}
