import { Component, type ReactNode } from 'react';
import { useText } from '../i18n/useText';
import { EmptyState } from './EmptyState';

interface Props {
  children: ReactNode;
  onError?(): void;
}

function Recovery({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useText();
  return (
    <EmptyState
      icon="construct-outline"
      title={t('common.crashed')}
      hint={t('common.crashedHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidCatch(): void {
    this.props.onError?.();
  }

  render(): ReactNode {
    return this.state.failed ? <Recovery onRetry={() => this.setState({ failed: false })} /> : this.props.children;
  }
}
