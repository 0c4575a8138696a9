/** Password reset in two steps: the e-mail, then the mailed code with a new password. */
import { zodResolver } from '@hookform/resolvers/zod';
import { Anchor } from '@mantine/core';
import {
  emailSchema,
  newPasswordSchema,
  ONE_TIME_CODE_LENGTH,
  oneTimeCodeSchema,
} from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { services } from '../../api';
import { ErrorNotice, showToast } from '../../components';
import {
  DigitsField,
  EmailField,
  NewPasswordField,
  SignInLink,
} from './authFields';
import { AuthForm } from './AuthForm';
import { getDeviceFields, startAdminSession } from './startAdminSession';

const emailFormSchema = z.object({ email: emailSchema });
const passwordFormSchema = z.object({
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});

function requestCode(email: string) {
  return services.auth.requestPasswordResetCode({ body: { email } });
}

function NewPasswordForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { code: '', password: '' },
  });
  const resend = useMutation({
    mutationFn: requestCode,
    onSuccess: () => showToast(t('auth.codeResent')),
  });
  const reset = useMutation({
    mutationFn: (values: z.output<typeof passwordFormSchema>) =>
      services.auth
        .resetPassword({ body: { email, ...values, ...getDeviceFields() } })
        .then(startAdminSession),
  });

  return (
    <AuthForm
      title={t('auth.resetTitle')}
      hint={t('auth.codeSent', { email })}
      submitLabel={t('auth.savePassword')}
      mutation={reset}
      onSubmit={handleSubmit(values => reset.mutate(values))}
      links={
        <>
          <SignInLink />
          <Anchor
            component="button"
            type="button"
            disabled={resend.isPending}
            onClick={() => resend.mutate(email)}
          >
            {t('auth.resendCode')}
          </Anchor>
        </>
      }
    >
      <DigitsField
        control={control}
        name="code"
        label={t('auth.code')}
        length={ONE_TIME_CODE_LENGTH}
        autoFocus
      />
      <NewPasswordField control={control} name="password" />
      <ErrorNotice error={resend.error} />
    </AuthForm>
  );
}

export function ForgotPasswordPage() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const codeRequest = useMutation({ mutationFn: requestCode });

  if (codeRequest.isSuccess) {
    return <NewPasswordForm email={codeRequest.variables} />;
  }
  return (
    <AuthForm
      title={t('auth.resetTitle')}
      hint={t('auth.resetHint')}
      submitLabel={t('auth.sendCode')}
      mutation={codeRequest}
      onSubmit={handleSubmit(({ email }) => codeRequest.mutate(email))}
      links={<SignInLink />}
    >
      <EmailField control={control} name="email" />
    </AuthForm>
  );
}
