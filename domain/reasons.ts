const REASONS = [
  'no_connection',
  'unexpected',
  'email_in_use',
  'wrong_password',
  'account_closed',
  'too_many_tries',
  'no_answer',
  'not_signed_in',
  'invalid_input',
  'request_reused',
  'not_found',
  'wrong_code',
  'code_expired',
  'sms_unavailable',
  'mail_unavailable',
  'payments_unavailable',
  'profile_incomplete',
  'licence_expired',
  'one_rental',
  'money_owed',
  'not_offered',
  'price_changed',
  'bad_start',
  'too_many_bookings',
  'no_bike',
  'nothing_to_pay',
  'rental_ended',
  'not_paid',
  'already_picked_up',
  'too_early',
  'too_late_to_cancel',
  'wrong_bike',
  'bike_withdrawn',
  'too_many_scans',
  'wrong_return_point',
  'not_riding',
  'wrong_station',
  'station_closed',
  'station_empty',
  'wrong_battery',
  'battery_low',
  'battery_taken',
  'swap_expired',
  'still_riding',
  'point_closed',
  'earliest_start_only',
  'id_in_use',
  'no_bike_refunded',
  'too_many_swaps',
  'too_many_payments',
  'gateway_no_answer',
  'station_out_of_service',
  'station_not_ready',
  'battery_not_ready',
  'not_mobile',
  'phone_in_use',
  'session_revoked',
  'payout_account_needed',
  'request_expired',
  'too_many_reports',
  'far_from_point',
] as const;

export type Reason = (typeof REASONS)[number];

/** A request that was understood and turned down. The app has a sentence for every reason. */
export class Refusal extends Error {
  constructor(
    readonly reason: Reason,
    /** How long until a limit allows it. */
    readonly retryAfterMs?: number,
  ) {
    super(reason);
  }
}

export function reasonOf(error: unknown): Reason {
  // A newer server may send a reason that this app has no words for.
  return error instanceof Refusal && REASONS.includes(error.reason) ? error.reason : 'unexpected';
}
