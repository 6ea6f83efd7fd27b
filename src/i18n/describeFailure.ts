import type { TFunction } from 'i18next';
import { reasonOf, Refusal } from '../../domain/reasons';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';

/** Rounded up, so that it is long enough. */
function describeWait(ms: number, t: TFunction): string {
  if (ms > 2 * DAY_MS) return t('booking.days', { count: Math.ceil(ms / DAY_MS) });
  if (ms > 2 * HOUR_MS) return t('common.hours', { hours: Math.ceil(ms / HOUR_MS) });
  return t('common.minutes', { minutes: Math.ceil(ms / MINUTE_MS) });
}

/** Why something failed and, after a limit, how long to wait. */
export function describeFailure(error: unknown, t: TFunction): string {
  const reason = reasonOf(error);
  const cause = t(`reasons.${reason}`);
  if (error instanceof Refusal && error.retryAfterMs)
    return `${cause} ${t('common.retryIn', { duration: describeWait(error.retryAfterMs, t) })}`;
  // Firebase's own limit on passwords names no time.
  return reason === 'too_many_tries' ? `${cause} ${t('common.retryLater')}` : cause;
}
