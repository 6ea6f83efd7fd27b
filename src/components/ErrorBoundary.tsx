import { Component, type ReactNode } from 'react';
import { useText } from '../i18n/useText';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';

interface Props {
  children: ReactNode;
  onError?(): void;
  onBack?(): void;
}

function Recovery({ onRetry, onBack }: { onRetry(): void; onBack?(): void }): ReactNode {
  const { t } = useText();
  return (
    <Screen header={<Header onBack={onBack} />}>
      <EmptyState
        icon="construct-outline"
        title={t('common.crashed')}
        hint={t('common.crashedHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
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
    return this.state.failed ? (
      <Recovery onBack={this.props.onBack} onRetry={() => this.setState({ failed: false })} />
    ) : (
      this.props.children
    );
  }
}
