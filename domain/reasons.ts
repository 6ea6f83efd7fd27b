const REASONS = [
  'no_connection',
  'unexpected',
  'email_in_use',
  'wrong_password',
  'account_closed',
  'too_many_tries',
] as const;

export type Reason = (typeof REASONS)[number];

/** A request that was understood and turned down. The app has a sentence for every reason. */
export class Refusal extends Error {
  constructor(readonly reason: Reason) {
    super(reason);
  }
}

export function reasonOf(error: unknown): Reason {
  // A newer server may send a reason that this app has no words for.
  return error instanceof Refusal && REASONS.includes(error.reason) ? error.reason : 'unexpected';
}
