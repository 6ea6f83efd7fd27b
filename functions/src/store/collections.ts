import type { Records } from '../../../domain/records';

/** Firestore removes it some time after `expiresAt`. */
interface Passing {
  id: string;
  expiresAt: number;
}

export interface RideEvent {
  id: string;
  kind: 'pickup' | 'return' | 'swap';
  userId: string;
  rentalId: string;
  vehicleId: string | null;
  batteryId: string | null;
  pointId?: string;
  stationId?: string;
  swapId?: string;
  oldBatteryId?: string | null;
  createdAt: number;
}

/** With the collections that only the server reads. */
export interface Collections extends Records {
  events: RideEvent;
  requests: Passing & { inputHash: string; recordId: string };
  limits: Passing & { uses: number[] };
  challenges: Passing & { codeHash: string; guessesLeft: number };
}

export type CollectionName = keyof Collections;
