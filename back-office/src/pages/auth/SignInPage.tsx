/** Sign-in by e-mail and password. */
import { zodResolver } from '@hookform/resolvers/zod';
import { Anchor, PasswordInput } from '@mantine/core';
import { currentPasswordSchema, emailSchema } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { z } from 'zod';
import { services } from '../../api';
import { Notice } from '../../components';
import { useSession } from '../../hooks';
import { EmailField } from './authFields';
import { AuthForm } from './AuthForm';
import { getDeviceFields, startAdminSession } from './startAdminSession';

const formSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInPage() {
  const { t } = useTranslation();
  const { endReason } = useSession();
  const {
    control,
    register,
    handleSubmit,
    formState: { errors },
  } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: (values: z.output<typeof formSchema>) =>
      services.auth
        .signIn({ body: { ...values, ...getDeviceFields() } })
        .then(startAdminSession),
  });

  return (
    <AuthForm
      title={t('auth.signInTitle')}
      hint={t('auth.signInHint')}
      submitLabel={t('auth.signIn')}
      mutation={signIn}
      onSubmit={handleSubmit(values => signIn.mutate(values))}
      links={
        <>
          <Anchor component={Link} to="/forgot-password">
            {t('auth.forgotPassword')}
          </Anchor>
          <Anchor component={Link} to="/activate">
            {t('auth.haveInvitation')}
          </Anchor>
        </>
      }
    >
      {endReason === 'expired' && signIn.isIdle && (
        <Notice>{t('auth.sessionExpired')}</Notice>
      )}
      <EmailField control={control} name="email" />
      <PasswordInput
        label={t('auth.password')}
        autoComplete="current-password"
        visibilityToggleButtonProps={{ 'aria-label': t('auth.togglePassword') }}
        error={errors.password && t('common.required')}
        {...register('password')}
      />
    </AuthForm>
  );
}
