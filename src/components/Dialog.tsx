import { useEffect, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../i18n/useText';
import { colors, radii, sizes, space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

let openCount = 0;

export const isDialogOpen = (): boolean => openCount > 0;

/** Alert would do nothing on the web. */
export function Dialog({ title, footer, onClose, children }: Props): ReactNode {
  const { t } = useText();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    openCount++;
    return () => void openCount--;
  }, []);
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.scrim, { paddingTop: top + space.page, paddingBottom: bottom + space.page }]}>
        <View style={styles.card}>
          <Row style={styles.head}>
            <Text role="heading" aria-level={2} bold fill maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.page,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.phoneColumn - 2 * space.page,
    paddingBottom: space.page,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  head: { paddingLeft: space.page, padding: space.tight },
  scroller: { flexGrow: 0 },
  content: { gap: space.gap, paddingHorizontal: space.page },
  footer: { paddingTop: space.wideGap },
});
