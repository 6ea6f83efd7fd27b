import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Header } from '../../components/Header';
import { Mark } from '../../components/Mark';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useText } from '../../i18n/useText';
import { space } from '../../styles/theme';
import { LanguageSwitch } from '../LanguageSwitch';
import { EmailForm } from './sections/EmailForm';

const TALL_PHONE = 700;

export function WelcomeScreen(): ReactNode {
  const { t } = useText();
  const isTall = useWindowDimensions().height >= TALL_PHONE;
  return (
    <Screen header={<Header trailing={<LanguageSwitch />} />}>
      <View style={[styles.hero, isTall && styles.roomy]}>
        {isTall && <Mark size={88} />}
        <Text bold centered size="headline">
          {t('welcome.headline')}
        </Text>
        <Text centered size="small" color="secondary">
          {t('welcome.pitch')}
        </Text>
      </View>
      <EmailForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  roomy: { gap: space.gap, paddingVertical: space.card },
});
