/** Shown when the stored session is unreadable, or has no account and the request for it failed. */

import { useTranslation } from 'react-i18next';
import { Button, ErrorState, Screen } from '../../components/common';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRuntime } from '../../hooks/useRuntime';

type AccountErrorScreenProps = { error: unknown; onRetry: () => void };

export function AccountErrorScreen({
  error,
  onRetry,
}: AccountErrorScreenProps) {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const describeError = useErrorMessage();
  return (
    <Screen
      footer={
        <Button
          variant="link"
          label={t('profile.signOut')}
          onPress={() => sessionManager.signOut()}
        />
      }
    >
      <ErrorState message={describeError(error)} onRetry={onRetry} />
    </Screen>
  );
}
