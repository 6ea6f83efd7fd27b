import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useText } from '../../i18n/useText';
import { signOutRider } from '../../services/authService';

export function SignOutLink(): ReactNode {
  const { t } = useText();
  return <Button kind="link" label={t('profile.signOut')} onPress={signOutRider} />;
}
