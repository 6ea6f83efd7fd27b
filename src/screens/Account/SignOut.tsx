import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Confirm } from '../../components/Confirm';
import { MenuRow } from '../../components/MenuRow';
import { useObservable } from '../../hooks/useObservable';
import { useSignInMethod } from '../../hooks/useSignInMethod';
import { useText } from '../../i18n/useText';
import { online } from '../../services/connectionService';
import { endSession } from '../../services/sessionService';

export function SignOut({ look }: { look: 'link' | 'row' }): ReactNode {
  const { t } = useText();
  const [isAsking, setAsking] = useState(false);
  // On a stalled connection, Firebase has not even started.
  const hasStarted = useSignInMethod() !== null;
  const canSignBackIn = useObservable(online) && hasStarted;
  const onPress = (): void => (canSignBackIn ? endSession() : setAsking(true));
  return (
    <>
      {look === 'link' ? (
        <Button kind="link" label={t('profile.signOut')} onPress={onPress} />
      ) : (
        <MenuRow
          icon="log-out-outline"
          title={t('profile.signOut')}
          hint={t('profile.signOutHint')}
          onPress={onPress}
        />
      )}
      {isAsking && (
        <Confirm
          title={t('profile.signOutTitle')}
          message={t('profile.signOutWarning')}
          actionLabel={t('profile.signOutAnyway')}
          onConfirm={endSession}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
