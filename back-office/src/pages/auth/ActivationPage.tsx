/** An invited admin sets a password and a transaction PIN. */
import { zodResolver } from '@hookform/resolvers/zod';
import { Checkbox, SimpleGrid, Stack, Text } from '@mantine/core';
import {
  activationBodySchema,
  INVITATION_CODE_LENGTH,
  TRANSACTION_PIN_LENGTH,
} from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { services } from '../../api';
import {
  DigitsField,
  EmailField,
  NewPasswordField,
  SignInLink,
} from './authFields';
import { AuthForm } from './AuthForm';
import { getDeviceFields, startAdminSession } from './startAdminSession';

const formSchema = activationBodySchema
  .extend({
    repeatedPin: z.string(),
    accept_privacy: z.boolean().pipe(z.literal(true)),
  })
  .refine(({ pin, repeatedPin }) => pin === repeatedPin, {
    path: ['repeatedPin'],
  });

export function ActivationPage() {
  const { t } = useTranslation();
  const {
    control,
    register,
    handleSubmit,
    formState: { errors },
  } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      email: '',
      code: '',
      password: '',
      pin: '',
      repeatedPin: '',
      accept_privacy: false,
    },
  });
  const activation = useMutation({
    mutationFn: ({
      email,
      code,
      password,
      pin,
      accept_privacy,
    }: z.output<typeof formSchema>) =>
      services.activation
        .activateAccount({
          body: {
            email,
            code,
            password,
            pin,
            accept_privacy,
            ...getDeviceFields(),
          },
        })
        .then(startAdminSession),
  });

  return (
    <AuthForm
      title={t('auth.activateTitle')}
      hint={t('auth.activateHint')}
      submitLabel={t('auth.activate')}
      mutation={activation}
      onSubmit={handleSubmit(values => activation.mutate(values))}
      links={<SignInLink />}
    >
      <EmailField control={control} name="email" />
      <DigitsField
        control={control}
        name="code"
        label={t('auth.invitationCode')}
        length={INVITATION_CODE_LENGTH}
      />
      <NewPasswordField control={control} name="password" />
      <Stack gap={4}>
        <SimpleGrid cols={2}>
          <DigitsField
            control={control}
            name="pin"
            label={t('auth.pin')}
            length={TRANSACTION_PIN_LENGTH}
            secret
          />
          <DigitsField
            control={control}
            name="repeatedPin"
            label={t('auth.repeatPin')}
            length={TRANSACTION_PIN_LENGTH}
            secret
            error={t('auth.pinMismatch')}
          />
        </SimpleGrid>
        <Text size="xs" c="dimmed">
          {t('auth.pinHint')}
        </Text>
      </Stack>
      <Checkbox
        label={t('auth.acceptPrivacy')}
        description={t('auth.privacyNotice')}
        error={errors.accept_privacy && t('auth.privacyRequired')}
        {...register('accept_privacy')}
      />
    </AuthForm>
  );
}
