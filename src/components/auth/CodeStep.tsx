/** The step that takes an e-mailed code. It submits on the last digit, and can request another code. */

import { ONE_TIME_CODE_LENGTH } from '@ramal/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown, useRuntime } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import { Button, CodeBoxes, useSnackbar } from '../common';
import { AttemptButton, AttemptNotice } from './Attempt';
import { StepScreen, type StepFlowProps } from './StepScreen';

const RESEND_DELAY_MS = 60_000;

type CodeStepProps = StepFlowProps & {
  message: string;
  submitLabel: string;
  submitCode: (code: string) => Promise<unknown>;
  resendCode: () => Promise<unknown>;
};

export function CodeStep({
  submitLabel,
  submitCode,
  resendCode,
  ...stepProps
}: CodeStepProps) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState('');
  const [submittedCode, setSubmittedCode] = useState<string>();
  const [sentAt, setSentAt] = useState(() => clock.getServerTime());
  const resendCountdown = useCountdown(
    new Date(sentAt.getTime() + RESEND_DELAY_MS),
  );
  const attempt = useAttempt(submitCode);
  const resend = useAttempt(async () => {
    await resendCode();
    setCode('');
    setSubmittedCode(undefined);
    setSentAt(clock.getServerTime());
    showSnackbar(t('auth.codeResent'));
  });

  function handleSubmit(typedCode: string) {
    setSubmittedCode(typedCode);
    if (typedCode.length === ONE_TIME_CODE_LENGTH) {
      attempt.submit(typedCode);
    }
  }

  const error =
    code.length < ONE_TIME_CODE_LENGTH
      ? t('auth.codeIncomplete', { length: ONE_TIME_CODE_LENGTH })
      : attempt.errorMessage;

  return (
    <StepScreen {...stepProps} heading={t('auth.checkEmail')}>
      <CodeBoxes
        autoFocus
        label={t('auth.code', { length: ONE_TIME_CODE_LENGTH })}
        length={ONE_TIME_CODE_LENGTH}
        value={code}
        onChangeText={setCode}
        onComplete={handleSubmit}
        hint={t('auth.codeHint')}
        error={code === submittedCode ? error : undefined}
      />
      <AttemptButton
        // The boxes show the error message.
        attempt={{ ...attempt, errorMessage: undefined }}
        label={submitLabel}
        onPress={() => handleSubmit(code)}
      />
      <AttemptNotice attempt={resend} />
      <Button
        variant="link"
        label={
          resendCountdown.isRunning
            ? t('auth.resendIn', { time: resendCountdown.text })
            : t('auth.resend')
        }
        loading={resend.isPending}
        disabled={resendCountdown.isRunning}
        disabledReason={resend.lockout?.retryText}
        onPress={resend.submit}
      />
    </StepScreen>
  );
}
