import { signedWebhook } from '../../../dev/backend/FakeGateway';
import { recharge } from '../../../dev/backOffice/bikes';
import { bikeCode } from '../../../dev/seed/fleet';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { world } from '../../support/world';
import { newestFirst, pick } from './steps';

/** The back office's bank keeps its own books, beside the gateway's. */
async function transfer({ id, userId, amountThb }) {
  await world.db.collection('devTransfers').add({ payoutId: id, userId, amountThb });
  await world.edit(`payouts/${id}`, { status: 'paid' });
}

async function returnTransfer({ id, userId, amountThb }) {
  await world.db.collection('devTransfers').add({ payoutId: id, userId, amountThb: -amountThb });
  await world.edit(`payouts/${id}`, { status: 'bounced' });
}

/** Brings back the deleted bike that this battery is on. */
function listAgain({ id: batteryId, vehicleId }, { modelId, pickupPointId }) {
  const bike = { modelId, pickupPointId, batteryId, plate: vehicleId, qrCode: bikeCode(vehicleId) };
  return world.db.doc(`vehicles/${vehicleId}`).set({ ...bike, status: 'available', odometerKm: 0 });
}

/** What happens around the riders. */
export const HAPPENINGS = {
  wait: ({ choice }) =>
    (world.now += pick([MINUTE_MS, 6 * MINUTE_MS, 16 * MINUTE_MS, 2 * HOUR_MS, DAY_MS, 3 * DAY_MS], choice)),
  sweep: () => world.backend.sweep(),
  async bank({ choice, variant, outcome }, { payments, payouts }) {
    const transferred = payouts.filter(({ status }) => ['paid', 'closed'].includes(status));
    if (transferred.length > 0 && variant % 3 === 0) await returnTransfer(pick(transferred, choice));
    const payment = pick(newestFirst(payments.filter(({ checkAt }) => checkAt !== null)).slice(0, 3), choice);
    if (payment) await world.gateway.finish(payment.id, outcome === 'decline' ? 'decline' : 'succeed');
  },
  async webhook({ choice, variant }, _, sentWebhooks) {
    const [body, headers] = pick(sentWebhooks, choice) ?? signedWebhook('none', {});
    const { paymentId, result } = JSON.parse(body);
    const wrongAmount = signedWebhook(paymentId, { ...result, status: 'succeeded', amountSatang: 1 });
    await world.backend.webhook(...pick([[body, headers], [body, headers], [body, {}], wrongAmount], variant));
  },
  async workshop({ choice, variant }, { vehicles, batteries }) {
    const withdrawn = vehicles.filter(({ status }) => ['maintenance', 'sold'].includes(status));
    const orphan = batteries.find(({ vehicleId }) => vehicleId && !vehicles.some(({ id }) => id === vehicleId));
    for (const { id } of withdrawn) await world.edit(`vehicles/${id}`, { status: 'available', reviewFlag: null });
    if (orphan) await listAgain(orphan, vehicles[0]);
    const bike = pick(vehicles, choice);
    if (orphan || withdrawn.length > 0 || bike.status === 'available') return;
    const status = pick(['maintenance', 'sold', 'available', 'deleted'], variant);
    if (status !== 'deleted') await world.edit(`vehicles/${bike.id}`, { status });
    else if (bike.status === 'reserved') await world.db.doc(`vehicles/${bike.id}`).delete();
    else await world.edit(`vehicles/${bike.id}`, { odometerKm: bike.odometerKm + 5_000_000 });
  },
  async station({ variant }, { vehicles }) {
    await world.edit('stations/hub', { active: variant % 4 > 0 });
    await recharge(world.db, 'hub');
    await world.edit(`batteries/${pick(vehicles, variant).batteryId}`, {
      chargePct: pick([15, '15%', 100.4], variant),
    });
  },
  async staff({ variant }, { payouts, rentals }) {
    for (const payout of payouts.filter(({ status }) => status === 'due'))
      await (variant % 4 ? transfer(payout) : world.edit(`payouts/${payout.id}`, { status: 'bounced' }));
    for (const { id } of rentals.filter(({ returnHeldUntil }) => returnHeldUntil))
      await world.edit(`rentals/${id}`, { returnCheck: variant % 3 ? 'confirmed' : 'disputed' });
  },
};
