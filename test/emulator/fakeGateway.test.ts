import { getFirestore } from 'firebase-admin/firestore';
import { cardPage } from '../../dev/backend/cardPage';
import { FakeGateway, gatewaySettingsSchema } from '../../dev/backend/FakeGateway';
import { localAdmin } from '../../dev/stack/admin';
import { describeGatewayContract } from '../support/gatewayContract';

const db = getFirestore(localAdmin('demo-fake-gateway'));

async function sandbox(settings) {
  let skewMs = 0;
  let webhook;
  const gateway = new FakeGateway(
    db,
    async (sent) => (webhook = sent),
    () => Date.now() + skewMs,
  );
  await gateway.configure(gatewaySettingsSchema.parse({ next: 'hang', ...settings }));
  return {
    gateway,
    complete: (paymentId, outcome) => gateway.finish(paymentId, outcome).then(() => webhook),
    async netSatang(paymentId) {
      const { docs } = await db.collection('devLedger').where('paymentId', '==', paymentId).get();
      return docs.reduce((sum, entry) => sum + entry.get('movedSatang'), 0);
    },
    waitUntil: (epochMs) => (skewMs = epochMs - Date.now()),
    async payOnPage(pageUrl) {
      const html = await cardPage(gateway, new URL(pageUrl).searchParams.get('payment'), 'succeed');
      return /<a href="([^"]+)"/.exec(html)[1];
    },
    failRefunds: (fails) => gateway.configure({ refunds: fails ? 'fail' : 'succeed' }),
  };
}

describeGatewayContract('the fake gateway', () => sandbox({}));
describeGatewayContract('the fake gateway at its least helpful', () =>
  sandbox({ refunds: 'cards only', qr: 'image', searchById: 'an hour late' }),
);
