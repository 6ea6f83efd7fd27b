import type { PickupPoint, Plan } from './back-office';

// What the server writes about a rider.

export const PAYMENT_METHODS = ['promptpay', 'card'] as const;
export const PAYMENT_PURPOSES = ['rental', 'extra', 'swap_fee'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentPurpose = (typeof PAYMENT_PURPOSES)[number];
export type FailureReason = 'declined' | 'insufficient_funds' | 'expired' | 'cancelled';
export type RentalState = 'pending_payment' | 'paid' | 'active' | 'overdue' | 'returned' | 'cancelled';
export type CancelReason = 'by_rider' | 'unpaid' | 'replaced' | 'no_show' | 'no_bike' | 'account_deleted';
export type ReviewFlag = 'odometer' | 'debt_of_deleted_account';
/** Why money that arrived bought nothing. */
export type UnusedReason = 'too_late' | 'paid_twice' | 'unavailable' | 'wrong_amount';
export type RefundReason = UnusedReason | 'deposit' | 'cancelled';

interface Owned {
  id: string;
  userId: string;
  createdAt: number;
}

/** Frozen at booking, so that a later change of plan changes no running rental. */
export interface Terms extends Pick<Plan, 'priceThb' | 'depositThb' | 'includedSwaps' | 'swapFeeThb'> {
  planKind: Plan['kind'];
  lateFeePerDayThb: number;
}

export interface Rental extends Owned, Terms {
  state: RentalState;
  planId: string;
  modelId: string;
  modelName: string;
  photoUrl: string | null;
  pickupPointId: string;
  pickupPoint: PickupPoint;
  returnPointId: string | null;
  pickupCode: string;
  vehicleId: string | null;
  plate: string | null;
  batteryId: string | null;
  startAt: number;
  dueAt: number;
  paymentDeadline: number;
  pickedUpAt: number | null;
  returnedAt: number | null;
  odoStartKm: number | null;
  odoEndKm: number | null;
  swapsUsed: number;
  pendingSwapId: string | null;
  extraFeeThb: number;
  /** The part of the extra fee beyond the deposit, until it is paid. */
  owedThb: number;
  /** The payment that paid, or else the latest attempt. */
  paymentId: string | null;
  extraPaymentId: string | null;
  cancelReason: CancelReason | null;
  reviewFlags: ReviewFlag[];
  co2Pending: boolean;
}

export interface Payment extends Owned {
  rentalId: string;
  swapId: string | null;
  amountThb: number;
  refundedThb: number;
  purpose: PaymentPurpose;
  method: PaymentMethod;
  status: 'pending' | 'succeeded' | 'failed' | 'refunded';
  /** Empty until the gateway has answered. */
  providerRef: string;
  failureReason: FailureReason | null;
  unusedReason: UnusedReason | null;
  qrPayload: string | null;
  pageUrl: string | null;
  /** When the sweep next asks the gateway. Null once its answer is final. */
  checkAt: number | null;
}

export function wasTaken({ status }: Payment): boolean {
  return status === 'succeeded' || status === 'refunded';
}

export interface Refund extends Owned {
  paymentId: string;
  rentalId: string;
  amountThb: number;
  reason: RefundReason;
  status: 'pending' | 'succeeded';
}

export interface Swap extends Owned {
  rentalId: string;
  state: 'pending_payment' | 'completed' | 'cancelled';
  stationId: string;
  station: { name: string; nameEn: string | null };
  oldBatteryId: string | null;
  newBatteryId: string;
  newSerial: string;
  oldPct: number | null;
  newPct: number;
  feeThb: number;
  deadline: number;
  paymentId: string | null;
}

export interface Savings {
  km: number;
  kgAvoided: number;
  fuelSavedThb: number;
}

export interface Co2Record extends Owned, Savings {
  rentalId: string;
  periodMonth: string;
}

export interface Account {
  id: string;
  role: 'rider';
  /** Unpaid, paid, active or overdue. */
  openRentalId: string | null;
  batteryId: string | null;
  owedThb: number;
  owedRentalId: string | null;
  /** The sums of all CO2 records, so that a report reads one document. */
  savingsByMonth: Record<string, Savings>;
  deleted: boolean;
  /** Deleted, but the sign-in is still to be removed. */
  closing: boolean;
}

export function newAccount(id: string): Account {
  return {
    id,
    role: 'rider',
    openRentalId: null,
    batteryId: null,
    owedThb: 0,
    owedRentalId: null,
    savingsByMonth: {},
    deleted: false,
    closing: false,
  };
}
