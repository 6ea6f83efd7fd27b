import { randomUUID } from 'node:crypto';
import type { Answer, CallableName, Outputs } from '../../domain/callables';
import { sumThb } from '../../domain/money';
import type { Payment, PaymentPurpose, Rental, Swap } from '../../domain/records/rider';
import type { LocalBackend } from '../backend/inProcess';
import { PLANS } from './catalogue';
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

/** Does what a rider does in the app, for the seed, the tests and the benchmarks. A step that is refused throws its reason. */
export class ScriptedRider {
  constructor(
    private readonly local: LocalBackend,
    readonly uid: string,
  ) {}

  async saveProfile(changes: object = {}): Promise<this> {
    const { db, clock } = this.local.context;
    await db
      .doc(`users/${this.uid}`)
      .set({ ...SAMPLE_PROFILE, authUid: this.uid, createdAt: new Date(clock()), ...changes });
    return this;
  }

  async send<Name extends CallableName>(name: Name, input: object = {}): Promise<Outputs[Name]> {
    const answer: Answer<Name> = await this.local.backend.call(
      name,
      { requestId: randomUUID(), ...input },
      { uid: this.uid, address: this.uid },
    );
    if ('reason' in answer) throw new Error(answer.reason);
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

  swap(stationId: string, batteryCode: string): Promise<Swap> {
    return this.send('swapBattery', { stationId, stationCode: stationCode(stationId), batteryCode });
  }

  giveBack({ id, vehicleId, pickupPointId }: Rental, changes: object = {}): Promise<Rental> {
    return this.send('returnRental', {
      rentalId: id,
      returnPointId: pickupPointId,
      code: bikeCode(vehicleId),
      ...changes,
    });
  }
}
