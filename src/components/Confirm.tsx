import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useText } from '../i18n/useText';
import { colors, sizes, space } from '../styles/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  actionLabel: string;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

/** Asks before something that cannot be undone. Alert would do nothing on the web. */
export function Confirm({ title, message, actionLabel, onConfirm, onClose }: Props): ReactNode {
  const { t } = useText();
  function confirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card title={title} style={styles.card}>
          <Text color="label">{message}</Text>
          <Button kind="danger" label={actionLabel} onPress={confirm} />
          <Button kind="secondary" label={t('common.notNow')} onPress={onClose} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.page },
  card: { width: '100%', maxWidth: sizes.phoneColumn - 2 * space.page },
});
