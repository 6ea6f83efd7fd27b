import type { ReactNode } from 'react';
import type { Input } from '../../../domain/callables';
import { displayPhone } from '../../../domain/riders/phone';
import { Text } from '../../components/Text';
import { useText } from '../../i18n/useText';
import { changePhone } from '../../services/accountService';
import { showToast } from '../../services/toastService';
import type { StackProps } from '../../types/routes';
import { Page } from '../shared/Page';
import { PhoneProof } from './PhoneProof';

export function ChangePhoneScreen({ navigation }: StackProps<'ChangePhone'>): ReactNode {
  const { t } = useText();
  async function prove(attempt: Input<'changePhone'>): Promise<void> {
    await changePhone(attempt);
    showToast('success', t('profile.signsInByPhone', { phone: displayPhone(attempt.phone) }));
    if (navigation.isFocused()) navigation.goBack();
  }
  return (
    <Page title={t('profile.changePhone')}>
      <Text size="small" color="label">
        {t('profile.changePhoneHint')}
      </Text>
      <PhoneProof
        purpose="changePhone"
        phoneLabel={t('profile.newPhone')}
        submitLabel={t('profile.save')}
        prove={prove}
      />
    </Page>
  );
}
