import type { Rental } from '../records/rider';
import { HOUR_MS } from '../time';
import { isRiding, pickupOpensAt } from './timing';

const DUE_SOON_MS = 2 * HOUR_MS;

interface Reminder {
  kind: 'pickup' | 'dueSoon' | 'overdue';
  at: number;
  /** The time that its text names, since an alarm may ring late. */
  about: number;
}

export function remindersFor(rental: Rental, now: number): Reminder[] {
  const { startAt, dueAt } = rental;
  const reminders: Reminder[] = [];
  if (rental.state === 'paid')
    reminders.push({
      kind: 'pickup',
      at: pickupOpensAt(rental) > now ? pickupOpensAt(rental) : startAt,
      about: startAt,
    });
  if (isRiding(rental)) {
    reminders.push(
      { kind: 'dueSoon', at: dueAt - DUE_SOON_MS, about: dueAt },
      { kind: 'overdue', at: dueAt, about: dueAt },
    );
  }
  return reminders.filter(({ at }) => at > now);
}
