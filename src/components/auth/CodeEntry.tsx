/** Boxes for a code that was just e-mailed. They submit themselves, and can ask for another code. */

import { ONE_TIME_CODE_LENGTH } from '@ramal/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown, useRuntime } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import { Button, CodeBoxes, useSnackbar } from '../common';
import { AttemptButton, AttemptNotice } from './Attempt';

const RESEND_DELAY_MS = 60_000;

type CodeEntryProps = {
  submitLabel: string;
  submitCode: (code: string) => Promise<unknown>;
  resendCode: () => Promise<unknown>;
};

export function CodeEntry({
  submitLabel,
  submitCode,
  resendCode,
}: CodeEntryProps) {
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
    <>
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
      {attempt.lockout && <AttemptNotice attempt={attempt} />}
      <AttemptButton
        attempt={attempt}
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
    </>
  );
}
