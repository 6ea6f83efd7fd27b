import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayPhone } from '../../../domain/riders/phone';
import { Card } from '../../components/Card';
import { Disc } from '../../components/Disc';
import { MenuRow, SwitchRow } from '../../components/MenuRow';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/useRecords';
import { useUiDispatch, useUiState } from '../../hooks/useStore';
import { useText } from '../../i18n/useText';
import { signOutRider } from '../../services/authService';
import { reminders } from '../../services/reminderService';
import { showToast } from '../../services/toastService';
import { preferenceChosen } from '../../store/slices/settingsSlice';
import type { TabProps } from '../../types/routes';
import { LanguageSwitch } from '../shared/LanguageSwitch';
import { Page } from '../shared/Page';
import { DeleteAccount } from './sections/DeleteAccount';

export function ProfileScreen({ navigation }: TabProps<'Profile'>): ReactNode {
  const { t } = useText();
  const dispatch = useUiDispatch();
  const profile = useProfile().value;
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
          {profile?.user && (
            <Text size="small" color="secondary">
              {displayPhone(profile.user.phone)}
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
        <MenuRow
          icon="log-out-outline"
          title={t('profile.signOut')}
          hint={t('profile.signOutHint')}
          onPress={signOutRider}
        />
        <DeleteAccount />
      </Card>
      <Text centered size="caption" color="secondary">
        {t('profile.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ who: { flexDirection: 'row', alignItems: 'center' }, name: { flex: 1 } });
