import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, sizes, space } from '../styles/theme';
import { Card } from './Card';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Alert would do nothing on the web. */
export function Dialog({ title, onClose, children }: Props): ReactNode {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Card title={title} style={styles.card}>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.page },
  card: { width: '100%', maxWidth: sizes.phoneColumn - 2 * space.page },
});
