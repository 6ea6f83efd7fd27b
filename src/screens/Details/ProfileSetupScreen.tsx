import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useProfile } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import { signedInPhone } from '../../services/authService';
import { LanguageSwitch } from '../shared/LanguageSwitch';
import { Page } from '../shared/Page';
import { SignOutLink } from '../shared/SignOutLink';
import { DetailsFields } from './DetailsFields';
import { useDetailsForm } from './useDetailsForm';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useText();
  const details = useDetailsForm(useProfile().value?.user ?? { phone: signedInPhone() });
  return (
    <Page
      root
      title={t('profile.setup')}
      trailing={<SignOutLink />}
      footer={<Button label={t('profile.save')} busy={details.busy} onPress={details.save} />}
    >
      <LanguageSwitch />
      <Text size="small" color="secondary">
        {t('profile.setupHint')}
      </Text>
      <DetailsFields {...details} />
    </Page>
  );
}
