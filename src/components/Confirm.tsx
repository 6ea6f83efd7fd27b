import type { ReactNode } from 'react';
import { useText } from '../i18n/useText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { GuardedButton } from './GuardedButton';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  actionLabel: string;
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

/** Asks before something that cannot be undone. */
export function Confirm({ title, message, actionLabel, onConfirm, onClose }: Props): ReactNode {
  const { t } = useText();
  function confirm(): void {
    onClose();
    onConfirm();
  }
  const footer = (
    <>
      <GuardedButton kind="danger" label={actionLabel} onPress={confirm} />
      <Button kind="secondary" label={t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      <Text color="label">{message}</Text>
    </Dialog>
  );
}
