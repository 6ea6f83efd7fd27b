import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { FakeGateway, gatewaySettingsSchema } from '../backend/FakeGateway';
import { backendInProcess } from '../backend/inProcess';
import { localAdmin } from '../stack/admin';
import { ageBooking, makeLate, recharge, rideBike } from './bikes';

type Command = (db: Firestore, id: string, value: string) => Promise<unknown>;

const amount = z.coerce.number().positive();
const loseWebhook = async (): Promise<void> => undefined;

/** A button's name is its command. Its form gives the id of what it acts on. */
const COMMANDS = {
  configure(db, id, value) {
    const setting = gatewaySettingsSchema.keyof().parse(id);
    return new FakeGateway(db).configure({ [setting]: gatewaySettingsSchema.shape[setting].parse(value) });
  },
  finishPayment: (db, id, value) => new FakeGateway(db).finish(id, z.enum(['succeed', 'decline']).parse(value)),
  payUnannounced: (db, id) => new FakeGateway(db, loseWebhook).finish(id, 'succeed'),
  retryRefund: (db, id) => db.doc(`refunds/${id}`).update({ checkAt: new Date() }),
  markPayout: (db, id, status) => db.doc(`payouts/${id}`).update({ status }),
  checkReturn: (db, id, returnCheck) => db.doc(`rentals/${id}`).update({ returnCheck }),
  clearPerson: (db, id) => db.doc(`people/${id}`).delete(),
  ride: (db, id, km) => rideBike(db, id, amount.parse(km)),
  makeLate: (db, id, days) => makeLate(db, id, amount.parse(days)),
  ageBooking: (db, id, hours) => ageBooking(db, id, amount.parse(hours)),
  setBikeStatus: (db, id, status) => db.doc(`vehicles/${id}`).update({ status, reviewFlag: FieldValue.delete() }),
  deleteBike: (db, id) => db.doc(`vehicles/${id}`).delete(),
  recharge: (db, id, reading) => recharge(db, id, reading || undefined),
  setHours: (db, id, hours) => db.doc(`stations/${id}`).update({ hours }),
  setInService: (db, id, value) => db.doc(`stations/${id}`).update({ active: value === 'yes' }),
  resetLimits: (db) => db.recursiveDelete(db.collection('limits')),
  sweep: () => backendInProcess(localAdmin()).backend.sweep(),
} satisfies Record<string, Command>;

export type CommandName = keyof typeof COMMANDS;

export async function obey(db: Firestore, form: URLSearchParams): Promise<void> {
  const name = (Object.keys(COMMANDS) as CommandName[]).find((each) => form.has(each));
  if (!name) throw new Error('No such command.');
  await COMMANDS[name](db, form.get('id') ?? '', form.get(name) ?? '');
}
