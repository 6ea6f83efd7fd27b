import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Header } from '../../components/Header';
import { Mark } from '../../components/Mark';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useText } from '../../i18n/useText';
import { signInWithCode } from '../../services/authService';
import { sizes, space } from '../../styles/theme';
import { PhoneProof } from '../Account/PhoneProof';
import { LanguageSwitch } from '../shared/LanguageSwitch';
import { PolicyLinks } from '../shared/PolicyLinks';
import { EmailForm } from './sections/EmailForm';

const WAYS = ['phone', 'email'] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useText();
  const [way, setWay] = useState<(typeof WAYS)[number]>('phone');
  const isTall = useWindowDimensions().height >= sizes.tallPhone;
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
      <Segments
        label={t('welcome.way')}
        options={WAYS}
        value={way}
        nameOf={(option) => t(`welcome.ways.${option}`)}
        onChange={setWay}
      />
      {/* Both stay mounted, so that a look at the other loses nothing typed. */}
      <View style={way === 'phone' ? styles.form : styles.away}>
        <PhoneProof
          purpose="signIn"
          phoneLabel={t('profile.phone')}
          submitLabel={t('welcome.signIn')}
          prove={signInWithCode}
        />
      </View>
      <View style={way === 'email' ? styles.form : styles.away}>
        <EmailForm />
      </View>
      <PolicyLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.wideGap },
  away: { display: 'none' },
  hero: { alignItems: 'center' },
  roomy: { gap: space.gap, paddingVertical: space.card },
});
