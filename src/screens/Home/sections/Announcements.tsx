import type { ReactNode } from 'react';
import { formatThb } from '../../../../domain/money';
import type { Rental } from '../../../../domain/records/rider';
import { DAY_MS } from '../../../../domain/time';
import { Notice } from '../../../components/Notice';
import { describePlateChange, describeRefund } from '../../../components/records/describe';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { useAccount, useHistory } from '../../../hooks/useRecords';
import { useUiDispatch, useUiState } from '../../../hooks/useStore';
import { useText } from '../../../i18n/useText';
import { announcementDismissed } from '../../../store/slices/settingsSlice';

const CANCELLATION_IS_NEWS_MS = 7 * DAY_MS;

/** What we did to the rider's latest booking without being asked. */
function RentalAnnouncement({ rental }: { rental: Rental }): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const dispatch = useUiDispatch();
  const now = useNow();
  const dismissedId = useUiState((state) => state.settings.dismissedAnnouncement);
  const refund = useHistory('refunds').value?.items.find(({ rentalId }) => rentalId === rental.id);

  function describeCancellation(): string | undefined {
    const { cancelReason: reason, cancelledAt, dueAt } = rental;
    const wasByUs = reason === 'no_bike' || reason === 'no_show' || (reason === 'unpaid' && refund);
    if (!wasByUs || now - (cancelledAt ?? dueAt) > CANCELLATION_IS_NEWS_MS) return undefined;
    const money = refund ? ` ${describeRefund(refund, t)}: ${formatThb(refund.amountThb)}` : '';
    return `${t('rental.cancelledByUs', { model: rental.modelName })} ${t(`rental.cancelReasons.${reason}`)}${money}`;
  }

  const id = [rental.id, rental.state, rental.plate].join();
  const message = describePlateChange(rental, t) ?? describeCancellation();
  if (!message || id === dismissedId) return null;
  return (
    <Notice
      tone="warning"
      message={message}
      action={{ label: t('rental.view'), onPress: () => go.to('RentalDetail', { rentalId: rental.id }) }}
      onDismiss={() => dispatch(announcementDismissed(id))}
    />
  );
}

export function Announcements(): ReactNode {
  const { t } = useText();
  const go = useAppNavigation();
  const account = useAccount().value;
  const latest = useHistory('rentals').value?.items[0];
  return (
    <>
      {latest && <RentalAnnouncement rental={latest} />}
      {account && account.payoutDueThb > 0 && !account.payoutAccount && (
        <Notice
          tone="info"
          icon="wallet-outline"
          message={t('payouts.waiting', { amount: formatThb(account.payoutDueThb) })}
          action={{ label: t('payouts.add'), onPress: () => go.to('PayoutAccount') }}
        />
      )}
    </>
  );
}
