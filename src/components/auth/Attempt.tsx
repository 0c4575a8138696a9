/** The submit button and the failure notice of a `useAttempt` call. */

import Lock from 'lucide-react-native/icons/lock';
import type { AttemptStatus } from '../../hooks/useAttempt';
import { Button, Notice } from '../common';

type AttemptNoticeProps = { attempt: AttemptStatus };

type AttemptButtonProps = AttemptNoticeProps & {
  label: string;
  disabledReason?: string;
  onPress: () => void;
};

export function AttemptNotice({
  attempt: { lockout, errorMessage },
}: AttemptNoticeProps) {
  if (lockout) {
    return <Notice tone="warning" icon={Lock} message={lockout.message} />;
  }
  return errorMessage ? <Notice tone="danger" message={errorMessage} /> : null;
}

/** Shows the notice above itself, where neither the keyboard nor scrolling hides it. */
export function AttemptButton({
  attempt,
  disabledReason,
  ...buttonProps
}: AttemptButtonProps) {
  return (
    <>
      <AttemptNotice attempt={attempt} />
      <Button
        {...buttonProps}
        loading={attempt.isPending}
        disabledReason={attempt.lockout?.retryText ?? disabledReason}
      />
    </>
  );
}
