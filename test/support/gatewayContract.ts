import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

const SATANG = 125_050;
const SETTLING = { timeout: 60_000, interval: 500 };

/**
 * What the backend relies on. `connect` resolves to the gateway and the controls of its sandbox:
 *   complete(paymentId, 'succeed' | 'decline'): acts as the payer, and resolves to the webhook as [rawBody, headers]
 *   netSatang(paymentId): what the provider's own books say the payer is out of pocket
 */
export function describeGatewayContract(name, connect) {
  describe.each(['promptpay', 'card'])(`${name}, paying by %s`, (method) => {
    async function started() {
      const sandbox = await connect();
      const paymentId = randomUUID();
      const start = () => sandbox.gateway.start(SATANG, 'rental', { paymentId, method });
      return { ...sandbox, paymentId, start, first: await start() };
    }

    it('says unknown for an id that it never received', async () => {
      expect(await (await connect()).gateway.status(randomUUID())).toEqual({ status: 'unknown' });
    });

    it('starts as pending with a reference, and any page is https', async () => {
      const { first, gateway, paymentId } = await started();
      expect(first).toMatchObject({ status: 'pending', providerRef: expect.stringMatching(/./) });
      expect(String(first.pageUrl)).toMatch(/^(undefined$|https:\/\/)/);
      expect(await gateway.status(paymentId)).toMatchObject({ status: 'pending', providerRef: first.providerRef });
    });

    it('charges once however often the same id is started', async () => {
      const { start, complete, gateway, netSatang, paymentId } = await started();
      await Promise.all([start(), start()]);
      await complete(paymentId, 'succeed');
      await start();
      expect(await gateway.status(paymentId)).toMatchObject({ status: 'succeeded', amountSatang: SATANG });
      expect(await netSatang(paymentId)).toBe(SATANG);
    });

    it('reads its own webhook, and no unsigned, altered or unreadable one', async () => {
      const { complete, gateway, paymentId } = await started();
      const [body, headers] = await complete(paymentId, 'succeed');
      expect(gateway.readWebhook(body, headers)).toMatchObject({
        paymentId,
        result: { status: 'succeeded', amountSatang: SATANG },
      });
      expect(gateway.readWebhook(body, {})).toBeNull();
      expect(gateway.readWebhook(Buffer.from(`${body} `), headers)).toBeNull();
      expect(gateway.readWebhook(Buffer.from([0xff]), headers)).toBeNull();
    });

    it('gives a known reason for a decline, and refunds nothing of it', async () => {
      const { complete, gateway, netSatang, paymentId } = await started();
      await complete(paymentId, 'decline');
      expect(await gateway.status(paymentId)).toMatchObject({
        status: 'failed',
        reason: expect.stringMatching(/^(declined|insufficient_funds|expired|cancelled)$/),
      });
      expect((await gateway.refund(100, { refundId: `refund-${paymentId}`, paymentId })).status).toBe('failed');
      expect(await netSatang(paymentId)).toBe(0);
    });

    it('refunds a part once however often the same id is sent, and reports it by that id', async () => {
      const { complete, gateway, netSatang, paymentId } = await started();
      await complete(paymentId, 'succeed');
      const refund = { refundId: `refund-${paymentId}`, paymentId };
      await gateway.refund(100_000, refund);
      await gateway.refund(100_000, refund);
      await expect
        .poll(() => gateway.status(refund.refundId), SETTLING)
        .toMatchObject({ status: 'succeeded', amountSatang: 100_000 });
      expect(await netSatang(paymentId)).toBe(25_050);
    });
  });
}
