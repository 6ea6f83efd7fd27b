import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useText } from '../../../i18n/useText';
import { drawScooter, SCOOTER_BOX } from '../../../styles/scooter';
import { colors } from '../../../styles/theme';

const SCOOTER = `<svg viewBox="${SCOOTER_BOX}">${drawScooter(colors.accent)}</svg>`;

export function Invitation(): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  return (
    <Card>
      <View aria-hidden style={styles.art}>
        <SvgXml xml={SCOOTER} width={208} height={130} />
      </View>
      <View>
        <Text bold centered size="title">
          {t('booking.invitation')}
        </Text>
        <Text centered size="small" color="secondary">
          {t('booking.invitationHint')}
        </Text>
      </View>
      <Button label={t('booking.rent')} onPress={() => go.toTab('Rent')} />
    </Card>
  );
}

const styles = StyleSheet.create({ art: { alignItems: 'center' } });
