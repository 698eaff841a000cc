import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen, ScrollContent } from './Screen';

interface ErrorBoundaryProps {
  /** Offered beside Retry, since the screen's own back button is gone. */
  onBack?(): void;
  children: ReactNode;
}

function CrashState({ onRetry, onBack }: { onRetry(): void; onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="construct"
          tone="warning"
          title={t('common.errors.crashTitle')}
          message={t('common.errors.crashMessage')}
          action={{ label: t('common.retry'), onPress: onRetry }}
          secondaryAction={onBack && { label: t('common.back'), onPress: onBack }}
        />
      </ScrollContent>
    </Screen>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <CrashState onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />
    );
  }
}
