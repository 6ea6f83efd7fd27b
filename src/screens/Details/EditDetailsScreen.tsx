import { CommonActions, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { changedDetails, type User } from '../../../domain/riders/profile';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Confirm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProfile } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import { saveProfile } from '../../services/profileService';
import { showToast } from '../../services/toastService';
import { Page, PendingPage } from '../shared/Page';
import { DetailsFields } from './DetailsFields';
import { useDetailsForm } from './useDetailsForm';

function Editor({ user }: { user: User }): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const navigation = useNavigation();
  const [saved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  // Another device may change the profile while this form is open.
  const [opened] = useState(user);
  const details = useDetailsForm(opened, async (edited) => {
    await saveProfile(changedDetails(opened, edited));
    showToast('success', t('profile.saved'));
    setSaved(true);
  });
  usePreventRemove(details.form.formState.isDirty && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => void (saved && navigation.dispatch(CommonActions.goBack())), [saved, navigation]);

  return (
    <Page
      title={t('profile.edit')}
      footer={<Button label={t('profile.save')} busy={details.busy} onPress={details.save} />}
    >
      <DetailsFields {...details} onChangePhone={() => go.to('ChangePhone')} />
      {leaving && (
        <Confirm
          title={t('profile.discardTitle')}
          message={t('profile.discardHint')}
          actionLabel={t('profile.discard')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Page>
  );
}

export function EditDetailsScreen(): ReactNode {
  const { t } = useText();
  const { value: profile, failed } = useProfile();
  return profile?.user ? <Editor user={profile.user} /> : <PendingPage title={t('profile.edit')} failed={failed} />;
}
