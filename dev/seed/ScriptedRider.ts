import { createHash, randomUUID } from 'node:crypto';
import type { Answer, CallableName, Outputs } from '../../domain/callables';
import { sumThb } from '../../domain/money';
import { Refusal } from '../../domain/reasons';
import type { Payment, PaymentPurpose, Rental, Swap } from '../../domain/records/rider';
import type { LocalBackend } from '../backend/inProcess';
import { PICKUP_POINTS, PLANS } from './catalogue';
import { bikeCode } from './fleet';
import { stationCode } from './stations';

export const SAMPLE_PROFILE = {
  fullName: 'Sample Rider',
  phone: '+66812345678',
  idNumber: '1234567890121',
  licenceNo: '61001234',
  licenceExpiry: null,
  language: 'en',
  notifications: true,
};

/** A passport number of the rider's own, since one person can have only one rental. */
export function idNumberOf(uid: string): string {
  return `P1${createHash('sha256').update(uid).digest('hex').slice(0, 7).toUpperCase()}`;
}

/** Does what a rider does in the app, for the seed, the tests and the benchmarks. A step that is refused throws its reason. */
export class ScriptedRider {
  constructor(
    private readonly local: LocalBackend,
    readonly uid: string,
  ) {}

  async saveProfile(changes: object = {}): Promise<this> {
    const { db, clock } = this.local.context;
    await db.doc(`users/${this.uid}`).set({
      ...SAMPLE_PROFILE,
      idNumber: idNumberOf(this.uid),
      authUid: this.uid,
      createdAt: new Date(clock()),
      ...changes,
    });
    return this;
  }

  async send<Name extends CallableName>(name: Name, input: object = {}): Promise<Outputs[Name]> {
    const answer: Answer<Name> = await this.local.backend.call(
      name,
      { requestId: randomUUID(), ...input },
      { uid: this.uid, signedInAt: Date.now(), address: this.uid },
    );
    if ('reason' in answer) throw new Refusal(answer.reason, answer.retryAfterMs);
    return answer.record;
  }

  book(planId = 'lom-city-daily', changes: object = {}): Promise<Rental> {
    const plan = PLANS.find(({ id }) => id === planId);
    const totalThb = plan ? sumThb(plan.priceThb, plan.depositThb) : 0;
    const pickupPointId = `${planId.split('-')[0]}-bangkok`;
    return this.send('createRental', {
      planId,
      pickupPointId,
      startAt: null,
      method: 'promptpay',
      totalThb,
      ...changes,
    });
  }

  pay(purpose: PaymentPurpose, targetId: string, totalThb: number): Promise<Payment> {
    return this.send('startPayment', { purpose, targetId, totalThb, method: 'card' });
  }

  pickUp({ id, vehicleId }: Rental, code = bikeCode(vehicleId)): Promise<Rental> {
    return this.send('confirmPickup', { rentalId: id, code });
  }

  async startRiding(planId?: string): Promise<Rental> {
    return this.pickUp(await this.book(planId));
  }

  swap(stationId: string, batteryCode: string, code = stationCode(stationId)): Promise<Swap> {
    return this.send('swapBattery', { stationId, stationCode: code, batteryCode });
  }

  /** Stands at the return point, unless `changes` has another `position`. */
  giveBack({ id, vehicleId, pickupPoint }: Rental, changes: { returnPointId?: string } = {}): Promise<Rental> {
    const { lat, lng } = PICKUP_POINTS.find((point) => point.id === changes.returnPointId) ?? pickupPoint;
    return this.send('returnRental', {
      rentalId: id,
      returnPointId: pickupPoint.id,
      position: { lat, lng },
      code: bikeCode(vehicleId),
      ...changes,
    });
  }
}
