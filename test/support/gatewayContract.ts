import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

const SATANG = 125_050;
const SETTLING = { timeout: 60_000, interval: 500 };
const PAYER = { phone: '+66812345678', email: 'payer@example.com' };
const RETURN_URL = 'paitor://checkout/rental/contract';
// The shortest time that a rider is given, for a swap's fee.
const WINDOW_MS = 5 * 60_000;

/**
 * What the backend relies on. `connect` resolves to the `gateway` and the controls of its sandbox:
 *   complete(paymentId, 'succeed' | 'decline'): acts as the payer, and resolves to the webhook as [rawBody, headers]
 *   netSatang(paymentId): what the provider's own books say the payer is out of pocket
 * A sandbox that lacks one of these skips its test:
 *   waitUntil(epochMs): moves the sandbox's clock on
 *   payOnPage(pageUrl): pays there, and resolves to the link that the payer ends at
 *   failRefunds(boolean): makes refunds fail, or work again
 */
export function describeGatewayContract(name, connect) {
  describe.each(['promptpay', 'card'])(`${name}, paying by %s`, (method) => {
    async function started(payer = PAYER) {
      const sandbox = await connect();
      const { gateway } = sandbox;
      const paymentId = randomUUID();
      const request = {
        paymentId,
        attempt: 1,
        method,
        payer,
        expiresAt: Date.now() + WINDOW_MS,
        returnUrl: RETURN_URL,
      };
      const start = () => gateway.start(SATANG, 'rental', request);
      const first = await start();
      const paymentRef = first.providerRef;
      const refundId = (attempt) => `refund-${paymentId}-${attempt}`;
      return {
        ...sandbox,
        ...request,
        start,
        first,
        refundId,
        status: () => gateway.status(paymentId, paymentRef),
        refund: (satang, attempt = 1) =>
          gateway.refund(satang, { refundId: refundId(attempt), attempt, paymentId, paymentRef, method, payer }),
      };
    }

    it('says unknown for an id that it never received', async () => {
      expect(await (await connect()).gateway.status(randomUUID(), null)).toEqual({ status: 'unknown' });
    });

    it('starts as pending, with a reference and a QR or a secure page, also for a payer with no e-mail', async () => {
      const { first, status } = await started({ ...PAYER, email: null });
      expect(first).toMatchObject({ status: 'pending', providerRef: expect.stringMatching(/./) });
      expect(first.qrPayload ?? first.qrImageUrl ?? first.pageUrl).toMatch(/./);
      expect(String(first.pageUrl)).toMatch(/^(undefined$|https:\/\/|http:\/\/127\.0\.0\.1:)/);
      expect(String(first.qrImageUrl)).toMatch(/^(undefined$|https:\/\/|data:image\/png;base64,)/);
      expect(await status()).toMatchObject({ status: 'pending', providerRef: first.providerRef });
    });

    it('charges once however often the same id is started, and gives any time in milliseconds', async () => {
      const { start, complete, status, netSatang, paymentId, expiresAt } = await started();
      await Promise.all([start(), start()]);
      await complete(paymentId, 'succeed');
      await start();
      const { paidAt = expiresAt, ...result } = await status();
      expect(result).toMatchObject({ status: 'succeeded', amountSatang: SATANG });
      expect(Math.abs(paidAt - expiresAt)).toBeLessThan(2 * WINDOW_MS);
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

    it('fails a payment that is unpaid at its expiry', async ({ skip }) => {
      const { waitUntil, expiresAt, status } = await started();
      skip(!waitUntil);
      await waitUntil(expiresAt);
      await expect.poll(status, SETTLING).toMatchObject({ status: 'failed', reason: 'expired' });
    });

    if (method === 'card') {
      it('ends its page at the return URL', async ({ skip }) => {
        const { payOnPage, first, status } = await started();
        skip(!payOnPage);
        expect(await payOnPage(first.pageUrl)).toContain(RETURN_URL);
        await expect.poll(status, SETTLING).toMatchObject({ status: 'succeeded' });
      });
    }

    it('gives a known reason for a decline, and refunds nothing of it', async () => {
      const { complete, status, refund, netSatang, paymentId } = await started();
      await complete(paymentId, 'decline');
      expect(await status()).toMatchObject({
        status: 'failed',
        reason: expect.stringMatching(/^(declined|insufficient_funds|expired|cancelled)$/),
      });
      expect(['failed', 'cannot_refund']).toContain((await refund(100)).status);
      expect(await netSatang(paymentId)).toBe(0);
    });

    it('refunds a part once however often the same id is sent, or says that it cannot and moves nothing', async () => {
      const { complete, gateway, refund, refundId, netSatang, paymentId } = await started();
      await complete(paymentId, 'succeed');
      const [sent, again] = [await refund(100_000), await refund(100_000)];
      if (sent.status === 'cannot_refund') {
        expect(again).toEqual(sent);
        expect(await netSatang(paymentId)).toBe(SATANG);
        return;
      }
      expect(again.providerRef).toBe(sent.providerRef);
      await expect
        .poll(() => gateway.status(refundId(1), sent.providerRef), SETTLING)
        .toMatchObject({ status: 'succeeded', amountSatang: 100_000 });
      expect(await netSatang(paymentId)).toBe(25_050);
    });

    it('moves nothing for a refund that failed, and takes its next attempt', async ({ skip }) => {
      const { complete, failRefunds, refund, netSatang, paymentId } = await started();
      skip(!failRefunds);
      await complete(paymentId, 'succeed');
      await failRefunds(true);
      const { status } = await refund(100_000);
      skip(status === 'cannot_refund');
      expect([status, await netSatang(paymentId)]).toEqual(['failed', SATANG]);
      await failRefunds(false);
      await refund(100_000, 2);
      await expect.poll(() => netSatang(paymentId), SETTLING).toBe(25_050);
    });
  });
}
