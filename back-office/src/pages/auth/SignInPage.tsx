/** Sign-in by e-mail and password. */
import { zodResolver } from '@hookform/resolvers/zod';
import { Anchor, PasswordInput, TextInput } from '@mantine/core';
import { currentPasswordSchema, emailSchema } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { z } from 'zod';
import { services } from '../../api';
import { Notice } from '../../components';
import { useSession } from '../../hooks';
import { AuthForm } from './AuthForm';
import { DEVICE_NAME, startAdminSession } from './startAdminSession';

const formSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInPage() {
  const { t } = useTranslation();
  const { endReason } = useSession();
  const { register, handleSubmit, formState: { errors } } = useForm({ resolver: zodResolver(formSchema) });
  const signIn = useMutation({
    mutationFn: (values: z.output<typeof formSchema>) =>
      services.auth.signIn({ body: { ...values, device_name: DEVICE_NAME } }).then(startAdminSession),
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
          <Anchor component={Link} to="/forgot-password">{t('auth.forgotPassword')}</Anchor>
          <Anchor component={Link} to="/activate">{t('auth.haveInvitation')}</Anchor>
        </>
      }
    >
      {endReason === 'expired' && signIn.isIdle && <Notice>{t('auth.sessionExpired')}</Notice>}
      <TextInput type="email" label={t('auth.email')} autoComplete="username" autoFocus error={errors.email && t('common.invalidEmail')} {...register('email')} />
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
