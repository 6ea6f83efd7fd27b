import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { Screen, type ScreenProps } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useObservable } from '../../hooks/useObservable';
import { useText } from '../../i18n/useText';
import { online, reconnect } from '../../services/connectionService';

interface Props extends Omit<ScreenProps, 'header'> {
  title?: string;
  /** A tab or a first screen, with nothing to go back to. */
  root?: boolean;
  trailing?: ReactNode;
}

/** A screen under its header and, when there is no connection, the offline notice. */
export function Page({ title, root, trailing, ...screen }: Props): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const header = (
    <>
      <Header title={title} onBack={root ? undefined : go.back} trailing={trailing} />
      {!useObservable(online) && (
        <Notice tone="neutral" icon="cloud-offline-outline" message={t('common.offline')} style={styles.strip} />
      )}
    </>
  );
  return <Screen header={header} {...screen} />;
}

export function PendingPage({ failed, ...page }: Omit<Props, 'children'> & { failed: boolean }): ReactNode {
  const { t } = useText();
  const isMissing = useObservable(online) && failed && !page.root;
  return (
    <Page {...page}>
      {isMissing ? (
        <EmptyState icon="search-outline" title={t('common.loadFailed')} hint={t('reasons.not_found')} />
      ) : (
        <Pending failed={failed} onRetry={reconnect} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ strip: { borderRadius: 0 } });
