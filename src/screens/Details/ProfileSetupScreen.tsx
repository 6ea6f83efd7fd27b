import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsMounted } from '../../hooks/useAction';
import { useProfile } from '../../hooks/useRecords';
import { useUiState } from '../../hooks/useStore';
import { useSignInMethod } from '../../hooks/useSignInMethod';
import { useText } from '../../i18n/useText';
import { saveProfile } from '../../services/profileService';
import { DeleteAccount } from '../Account/DeleteAccount';
import { SignOut } from '../Account/SignOut';
import { LanguageSwitch } from '../shared/LanguageSwitch';
import { Page } from '../shared/Page';
import { PolicyLinks } from '../shared/PolicyLinks';
import { DetailsFields } from './DetailsFields';
import { useDetailsForm } from './useDetailsForm';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useText();
  const preferences = useUiState((state) => state.settings.preferences);
  const user = useProfile().value?.user;
  const phone = useSignInMethod()?.phone ?? user?.phone;
  const isMounted = useIsMounted();
  const details = useDetailsForm({ ...user, phone }, (filled) =>
    saveProfile({ ...filled, ...preferences }).catch((error: unknown) => {
      // This screen goes once a listener brings the saved profile.
      if (isMounted()) throw error;
    }),
  );
  return (
    <Page
      root
      title={t('profile.setup')}
      trailing={<SignOut look="link" />}
      footer={<Button label={t('profile.save')} busy={details.busy} onPress={details.save} />}
    >
      <LanguageSwitch />
      <Text size="small" color="secondary">
        {t('profile.setupHint')}
      </Text>
      <DetailsFields {...details} />
      <PolicyLinks />
      <DeleteAccount />
    </Page>
  );
}
