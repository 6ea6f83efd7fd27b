import { Refusal, type Reason } from '../../domain/reasons';
import { requireConnection } from './connectionService';
import { withTimeout } from './timeout';

const REASONS: Record<string, Reason> = {
  unavailable: 'no_answer',
  'deadline-exceeded': 'no_answer',
  unauthenticated: 'not_signed_in',
};

/** For a read or a write that the rider waits for. It throws a Refusal. */
export async function askFirestore<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  requireConnection();
  return withTimeout((signal) =>
    work(signal).catch(({ code = '' }: { code?: string }) =>
      Promise.reject(new Refusal(REASONS[code] ?? 'unexpected')),
    ),
  );
}
