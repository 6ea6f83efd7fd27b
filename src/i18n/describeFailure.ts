import type { TFunction } from 'i18next';
import { reasonOf, Refusal } from '../../domain/reasons';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';

/** Why something failed and, after a limit, how long to wait. The wait is rounded up, so that it is long enough. */
export function describeFailure(error: unknown, t: TFunction): string {
  const cause = t(`reasons.${reasonOf(error)}`);
  const waitMs = error instanceof Refusal && error.retryAfterMs;
  if (!waitMs) return cause;
  const duration =
    waitMs > 2 * HOUR_MS
      ? t('common.hours', { hours: Math.ceil(waitMs / HOUR_MS) })
      : t('common.minutes', { minutes: Math.ceil(waitMs / MINUTE_MS) });
  return `${cause} ${t('common.retryIn', { duration })}`;
}
