import { signedWebhook } from '../../../dev/backend/FakeGateway';
import { recharge } from '../../../dev/backOffice/bikes';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { world } from '../../support/world';
import { newestFirst, pick } from './steps';

/** The back office's bank keeps its own books, beside the gateway's. */
async function transfer({ id, userId, amountThb }) {
  await world.db.collection('devTransfers').add({ userId, amountThb });
  await world.edit(`payouts/${id}`, { status: 'paid' });
}

/** What happens around the riders. */
export const HAPPENINGS = {
  wait: ({ choice }) =>
    (world.now += pick([MINUTE_MS, 6 * MINUTE_MS, 16 * MINUTE_MS, 2 * HOUR_MS, DAY_MS, 3 * DAY_MS], choice)),
  sweep: () => world.backend.sweep(),
  async bank({ choice, outcome }, { payments }) {
    const payment = pick(newestFirst(payments.filter(({ checkAt }) => checkAt !== null)).slice(0, 3), choice);
    if (payment) await world.gateway.finish(payment.id, outcome === 'decline' ? 'decline' : 'succeed');
  },
  async webhook({ choice, variant }, _, sentWebhooks) {
    const [body, headers] = pick(sentWebhooks, choice) ?? signedWebhook('none', {});
    const { paymentId, result } = JSON.parse(body);
    const wrongAmount = signedWebhook(paymentId, { ...result, status: 'succeeded', amountSatang: 1 });
    await world.backend.webhook(...pick([[body, headers], [body, headers], [body, {}], wrongAmount], variant));
  },
  async workshop({ choice, variant }, { vehicles }) {
    const isWithdrawn = ({ status }) => ['maintenance', 'sold'].includes(status);
    const withdrawn = vehicles.filter(isWithdrawn);
    for (const { id } of withdrawn) await world.edit(`vehicles/${id}`, { status: 'available', reviewFlag: null });
    const bike = pick(vehicles, choice);
    if (withdrawn.length === 0 && bike.status !== 'available')
      await world.edit(`vehicles/${bike.id}`, { status: pick(['maintenance', 'sold', 'available'], variant) });
  },
  async station({ variant }, { vehicles }) {
    await world.edit('stations/hub', { active: variant % 4 > 0 });
    await recharge(world.db, 'hub');
    await world.edit(`batteries/${pick(vehicles, variant).batteryId}`, { chargePct: 15 });
  },
  async staff({ variant }, { payouts, rentals }) {
    for (const payout of payouts.filter(({ status }) => status === 'due'))
      await (variant % 4 ? transfer(payout) : world.edit(`payouts/${payout.id}`, { status: 'bounced' }));
    for (const { id } of rentals.filter(({ returnHeldUntil }) => returnHeldUntil))
      await world.edit(`rentals/${id}`, { returnCheck: variant % 3 ? 'confirmed' : 'disputed' });
  },
};
