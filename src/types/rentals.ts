import type { RentalState } from '../../domain/records/rider';

/** `checking` is stored as unpaid, and may have been paid. */
export type ShownRentalState = RentalState | 'checking';
