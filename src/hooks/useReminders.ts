import { useEffect, useEffectEvent } from 'react';
import { remindersFor } from '../../domain/rentals/reminders';
import { isLow } from '../../domain/rentals/swaps';
import { useText } from '../i18n/useText';
import { clockOffsetMs, serverNow, toDeviceTime } from '../services/clockService';
import { onForeground } from '../services/connectionService';
import { reminders } from '../services/reminderService';
import { useAppNavigation } from './useAppNavigation';
import { useBattery, useOpenRental } from './useRecords';
import { useUiState } from './useStore';

/** Keeps the device's reminders in step with the rental, the setting and the language. */
export function useReminders(): void {
  const { t, format } = useText();
  const go = useAppNavigation();
  const wanted = useUiState((state) => state.settings.preferences.notifications);
  const rental = useOpenRental().value;
  const battery = useBattery().value;

  useEffect(() => {
    if (rental === undefined) return;
    if (!rental || !wanted) return reminders?.withdraw();
    const schedule = (): void =>
      reminders?.schedule(
        remindersFor(rental, serverNow()).map(({ kind, at, about }) => ({
          at: toDeviceTime(at),
          title: t(`reminders.${kind}.title`),
          body: t(`reminders.${kind}.body`, { model: rental.modelName, time: format.dateTime(about) }),
          opens: { screen: 'RentalDetail', rentalId: rental.id },
        })),
      );
    schedule();
    // The rider may have allowed them in Settings meanwhile.
    const stops = [onForeground(schedule), clockOffsetMs.subscribe(schedule)];
    return () => stops.forEach((stop) => stop());
  }, [rental, wanted, t, format]);

  const lowBatteryId = wanted && battery && isLow(battery) ? battery.id : null;
  const warn = useEffectEvent(() =>
    reminders?.show({
      title: t('reminders.lowBattery.title'),
      body: t('reminders.lowBattery.body', { percent: battery?.chargePct ?? 0 }),
      opens: { screen: 'Battery' },
    }),
  );
  useEffect(() => (lowBatteryId ? warn() : undefined), [lowBatteryId]);

  useEffect(
    () =>
      reminders?.onOpened((target) =>
        target.screen === 'Battery' ? go.to('Battery') : go.to('RentalDetail', { rentalId: target.rentalId }),
      ),
    [go],
  );
}
