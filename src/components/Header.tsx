import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../i18n/useText';
import { colors, sizes, space } from '../styles/theme';
import { IconButton } from './IconButton';
import { Mark } from './Mark';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  /** Without one, the header shows the logo. */
  title?: string;
  onBack?(): void;
  trailing?: ReactNode;
}

export function Header({ title, onBack, trailing }: Props): ReactNode {
  const { t } = useText();
  return (
    <Row style={styles.header}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} style={styles.back} />}
      {title === undefined && <Mark size={32} />}
      <Text role="heading" bold fill size="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
        {title ?? t('common.appName')}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, paddingHorizontal: space.page, borderBottomWidth: 1, borderColor: colors.border },
  back: { marginLeft: -space.wideGap, marginRight: -space.tight },
});
