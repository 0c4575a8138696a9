/** The first step of activation: checks the e-mail and its invitation code. */

import { zodResolver } from '@hookform/resolvers/zod';
import {
  activationBodySchema,
  INVITATION_CODE_LENGTH,
  normalizeEmail,
} from '@ramal/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useFieldProps, useServices } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import { CodeBoxes } from '../common';
import { AttemptButton } from './Attempt';
import { EmailField } from './CredentialFields';
import { StepScreen, type StepFlowProps } from './StepScreen';

const formSchema = activationBodySchema.pick({ email: true, code: true });

type Invitation = z.output<typeof formSchema>;

type InvitationCodeStepProps = StepFlowProps & {
  initialValues: Invitation;
  onVerified: (invitation: Invitation) => void;
};

export function InvitationCodeStep({
  initialValues,
  onVerified,
  ...flowProps
}: InvitationCodeStepProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initialValues,
  });
  const emailProps = useFieldProps(control, 'email');
  const codeProps = useFieldProps(control, 'code', () =>
    t('auth.codeIncomplete', { length: INVITATION_CODE_LENGTH }),
  );
  const attempt = useAttempt(async (invitation: Invitation) => {
    await services.auth.verifyCode({
      body: { ...invitation, purpose: 'invitation' },
    });
    onVerified(invitation);
  }, normalizeEmail(emailProps.value));
  const submitForm = handleSubmit(attempt.submit);

  return (
    <StepScreen
      {...flowProps}
      heading={t('auth.activation.codeHeading')}
      message={t('auth.activation.codeMessage')}
      footer={
        <AttemptButton
          attempt={attempt}
          label={t('common.continue')}
          onPress={submitForm}
        />
      }
    >
      <EmailField
        {...emailProps}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('code')}
      />
      <CodeBoxes
        {...codeProps}
        label={t('auth.code', { length: INVITATION_CODE_LENGTH })}
        length={INVITATION_CODE_LENGTH}
        hint={t('auth.activation.codeHint')}
        onComplete={() => submitForm()}
      />
    </StepScreen>
  );
}
