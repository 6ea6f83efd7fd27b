import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';

interface Layout {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

/** A screen that fails to render leaves the others, and the way back to them, working. */
export function guardScreen({ navigation, children }: Layout): ReactElement {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>{children}</ErrorBoundary>
  );
}
