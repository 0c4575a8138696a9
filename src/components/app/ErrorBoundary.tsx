/** Catches render errors and offers to remount the screens. The session is kept. */

import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../common';

type ErrorBoundaryProps = { children: ReactNode };

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t('app.crashTitle')}
        message={t('app.crashMessage')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    return this.state.hasError ? (
      <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
