import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayPhone } from '../../../domain/riders/phone';
import { Card } from '../../components/Card';
import { Disc } from '../../components/Disc';
import { MenuRow, SwitchRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { useHistory, useProfile } from '../../hooks/useRecords';
import { useUiDispatch, useUiState } from '../../hooks/useStore';
import { useSignInMethod } from '../../hooks/useSignInMethod';
import { useText } from '../../i18n/useText';
import { appVersion } from '../../services/appInfoService';
import { reminders } from '../../services/reminderService';
import { showToast } from '../../services/toastService';
import { preferenceChosen } from '../../store/slices/settingsSlice';
import type { TabProps } from '../../types/routes';
import { DeleteAccount } from '../Account/DeleteAccount';
import { SignOut } from '../Account/SignOut';
import { Help } from '../shared/Help';
import { LanguageSwitch } from '../shared/LanguageSwitch';
import { Page } from '../shared/Page';
import { PolicyLinks } from '../shared/PolicyLinks';
import { DataCredits } from './DataCredits';

export function ProfileScreen({ navigation }: TabProps<'Profile'>): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  const profile = useProfile().value;
  const signIn = useSignInMethod();
  const latestRental = useHistory('rentals').value?.items[0];
  const notifications = useUiState((state) => state.settings.preferences.notifications);

  async function setNotifications(wanted: boolean): Promise<void> {
    dispatch(preferenceChosen({ notifications: wanted }));
    if (wanted && (await reminders?.requestPermission()) === false)
      showToast('error', t('profile.notificationsBlocked'));
  }

  return (
    <Page root title={t('common.tabs.Profile')}>
      <Card style={styles.who}>
        <Disc icon="person-outline" size={60} ground="accentTint" ink="action" />
        <View style={styles.name}>
          <Text bold size="title">
            {profile?.fullName}
          </Text>
          {signIn && (
            <Text size="small" color="secondary">
              {signIn.phone
                ? t('profile.signsInByPhone', { phone: displayPhone(signIn.phone) })
                : t('profile.signsInByEmail', { email: signIn.email ?? '' })}
            </Text>
          )}
        </View>
      </Card>
      <Card>
        <MenuRow
          icon="create-outline"
          title={t('profile.edit')}
          hint={t('profile.editHint')}
          onPress={() => navigation.navigate('EditDetails')}
        />
        <MenuRow
          icon="wallet-outline"
          title={t('payouts.title')}
          hint={t('payouts.hint')}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
        <SwitchRow
          icon="notifications-outline"
          title={t('profile.notifications')}
          hint={t(reminders ? 'profile.notificationsHint' : 'profile.phoneOnly')}
          value={notifications}
          onChange={setNotifications}
        />
      </Card>
      <Card title={t('common.language')}>
        <LanguageSwitch />
      </Card>
      <Card>
        <Help look="row" reference={latestRental?.pickupCode} />
        <DataCredits />
      </Card>
      <Card>
        <SignOut look="row" />
        <DeleteAccount />
      </Card>
      <PolicyLinks />
      <Text centered size="caption" color="secondary">
        {t('profile.version', { version: appVersion })}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ who: { flexDirection: 'row', alignItems: 'center' }, name: { flex: 1 } });
