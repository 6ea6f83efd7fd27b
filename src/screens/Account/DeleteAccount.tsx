import { useState, type ReactNode } from 'react';
import { formatThb } from '../../../domain/money';
import { cancellationRefundThb } from '../../../domain/rentals/charges';
import { isRiding } from '../../../domain/rentals/timing';
import { Confirm } from '../../components/Confirm';
import { MenuRow } from '../../components/MenuRow';
import { useDeleteAccount } from '../../hooks/useAccountActions';
import { useAccount, useOpenRental } from '../../hooks/useRecords';
import { useText } from '../../i18n/useText';
import { serverNow } from '../../services/clockService';
import { showRefusal } from '../../services/toastService';

export function DeleteAccount(): ReactNode {
  const { t } = useText();
  const erase = useDeleteAccount();
  const rental = useOpenRental().value;
  const owedThb = useAccount().value?.owedThb ?? 0;
  const [warning, setWarning] = useState<string | null>(null);

  function ask(): void {
    if (isRiding(rental)) return showRefusal('still_riding');
    const sentences: string[] = [t('profile.deleteWarning')];
    if (rental?.state === 'paid') {
      const refundThb = cancellationRefundThb(rental, 'account_deleted', serverNow());
      sentences.push(t('profile.deleteRefund', { amount: formatThb(refundThb) }));
    }
    if (owedThb > 0) sentences.push(t('profile.deleteDebt', { amount: formatThb(owedThb) }));
    setWarning(sentences.join('\n\n'));
  }

  return (
    <>
      <MenuRow
        danger
        icon="trash-outline"
        title={t('profile.delete')}
        hint={t('profile.deleteHint')}
        busy={erase.busy}
        onPress={ask}
      />
      {warning && (
        <Confirm
          title={t('profile.deleteTitle')}
          message={warning}
          actionLabel={t('profile.confirmDelete')}
          onConfirm={() => erase.send(undefined)}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
