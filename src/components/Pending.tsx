import type { ReactNode } from 'react';
import { useText } from '../i18n/useText';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Stands in for data that is still loading, or that cannot be loaded and has no saved copy. */
export function Pending({ failed, onRetry }: { failed: boolean; onRetry(): void }): ReactNode {
  const { t } = useText();
  if (!failed) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      hint={t('common.loadFailedHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
