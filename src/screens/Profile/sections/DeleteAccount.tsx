import { useState, type ReactNode } from 'react';
import { formatThb } from '../../../../domain/money';
import { cancellationRefundThb } from '../../../../domain/rentals/charges';
import { isRiding } from '../../../../domain/rentals/timing';
import { Confirm } from '../../../components/Confirm';
import { MenuRow } from '../../../components/MenuRow';
import { useAction } from '../../../hooks/useAction';
import { useAccount, useOpenRental } from '../../../hooks/useRecords';
import { useText } from '../../../i18n/useText';
import { signOutRider } from '../../../services/authService';
import { call } from '../../../services/callService';
import { showRefusal, showToast } from '../../../services/toastService';

export function DeleteAccount(): ReactNode {
  const { t } = useText();
  const { busy, run } = useAction();
  const rental = useOpenRental().value;
  const owedThb = useAccount().value?.owedThb ?? 0;
  const [warning, setWarning] = useState<string | null>(null);

  function ask(): void {
    if (isRiding(rental)) return showRefusal('still_riding');
    const sentences: string[] = [t('profile.deleteWarning')];
    if (rental?.state === 'paid')
      sentences.push(
        t('profile.deleteRefund', { amount: formatThb(cancellationRefundThb(rental, 'account_deleted', Date.now())) }),
      );
    if (owedThb > 0) sentences.push(t('profile.deleteDebt', { amount: formatThb(owedThb) }));
    setWarning(sentences.join('\n\n'));
  }

  async function erase(): Promise<void> {
    await call('deleteAccount', {});
    await signOutRider();
    showToast('success', t('profile.deleted'));
  }

  return (
    <>
      <MenuRow
        danger
        icon="trash-outline"
        title={t('profile.delete')}
        hint={t('profile.deleteHint')}
        busy={busy}
        onPress={ask}
      />
      {warning && (
        <Confirm
          title={t('profile.deleteTitle')}
          message={warning}
          actionLabel={t('profile.delete')}
          onConfirm={() => run(erase)}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
