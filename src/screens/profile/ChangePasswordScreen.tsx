/** Changes the password, which signs the user's other devices out. */

import { zodResolver } from '@hookform/resolvers/zod';
import {
  changePasswordBodySchema,
  MAX_PASSWORD_LENGTH,
  type ChangePasswordBody,
} from '@ramal/core';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/app';
import { AttemptButton, NewPasswordField } from '../../components/auth';
import {
  AppText,
  PasswordField,
  Screen,
  ScreenHeader,
  useSnackbar,
} from '../../components/common';
import { useFieldProps, useServices } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import type { MainScreenProps } from '../../navigation/types';
import { recoverLostResponse } from '../../services';
import { DEVICES_QUERY_KEY } from '../../services/queries/devices';

export function ChangePasswordScreen({
  navigation,
}: MainScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(changePasswordBodySchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const currentPasswordProps = useFieldProps(control, 'current_password', () =>
    t('auth.passwordRequired'),
  );
  const newPasswordProps = useFieldProps(control, 'new_password');
  const attempt = useAttempt(
    async (body: ChangePasswordBody, isRetryInDoubt) => {
      const repeatWithNewPassword = () =>
        services.account.changePassword({
          body: { ...body, current_password: body.new_password },
        });
      await recoverLostResponse(services.account.changePassword({ body }), {
        replayErrorCode: 'wrong_password',
        confirmChange: isRetryInDoubt ? repeatWithNewPassword : undefined,
      });
      void queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
      showSnackbar(t('profile.password.changed'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );
  const submitForm = handleSubmit(attempt.submit);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('profile.password.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <AttemptButton
          attempt={attempt}
          label={t('profile.password.submit')}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner variant="form" />
      <AppText color="muted">{t('auth.otherDevicesSignOut')}</AppText>
      <PasswordField
        {...currentPasswordProps}
        label={t('profile.password.current')}
        hint={t('profile.password.forgottenHint')}
        maxLength={MAX_PASSWORD_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('new_password')}
      />
      <NewPasswordField
        {...newPasswordProps}
        onSubmitEditing={() => submitForm()}
      />
    </Screen>
  );
}
