import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stationAddress, type Station } from '../../../../domain/stations/station';
import { Text } from '../../../components/Text';
import { useText } from '../../../i18n/useText';
import { colors, radii, space } from '../../../styles/theme';

export function StationAddress({ station }: { station: Station }): ReactNode {
  const { t, format } = useText();
  const address = stationAddress(station, format.language);
  const isTranslated = format.language === 'en' && Boolean(station.nameEn || station.addressEn);
  return (
    <>
      {address !== '' && (
        <View>
          <Text bold size="small" color="label">
            {t('stations.address')}
          </Text>
          <Text selectable size="small">
            {address}
          </Text>
        </View>
      )}
      {isTranslated && (
        <View style={styles.inThai}>
          <Text size="caption" color="secondaryOnInset">
            {t('stations.inThai')}
          </Text>
          <Text selectable bold>
            {station.name}
          </Text>
          <Text selectable>{station.address}</Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inThai: { padding: space.wideGap, borderRadius: radii.control, backgroundColor: colors.inset },
});
