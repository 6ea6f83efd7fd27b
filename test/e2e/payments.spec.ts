import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { FakeGateway } from '../../dev/backend/FakeGateway';
import { bangkokClock, DAY_MS } from '../../domain/time';
import { db, local, resetBackend, signInNewRider, stored, sweepIn } from './support/backend';
import {
  button,
  card,
  deviceStorage,
  option,
  restoreBackend,
  restartWithoutBackend,
  sees,
  test,
} from './support/fixtures';
import { stepsIn } from './support/steps';

let app, rider;
test.beforeEach(async ({ page }) => {
  app = stepsIn(page);
  await resetBackend();
  rider = await signInNewRider(page);
});

test('a draft for later survives a restart, is booked in Bangkok time, and is refunded whole when cancelled', async ({
  page,
}) => {
  const tomorrow = bangkokClock(Date.now() + DAY_MS).format('D MMM YYYY');
  const day = page.getByRole('radio', { name: tomorrow, exact: true });
  await app.openModel();
  await option(page, 'Weekly').click();
  await app.choosePoint('Patong');
  await card(page, 'The earliest').click();
  await option(page, 'Later').click();
  await button(page, 'Next month').waitFor();
  if (!(await day.count())) await button(page, 'Next month').click();
  await day.click();
  await option(page, '09:00').first().click();
  await expect.poll(() => deviceStorage(page)).toContain(String(Date.parse(`${tomorrow} 09:00 +0700`)));
  await page.reload();
  await button(page, 'Continue').click();
  await sees(page, `Cancel before ${tomorrow} 09:00 for a full refund.`);
  await button(page, 'Pay 2,250.00 THB').click();
  await sees(page, `You can pick it up from ${tomorrow} 08:00.`);
  await sees(page, 'Patong, Phuket');
  await app.press('rental.cancel');
  await sees(page, 'We will refund 2,250.00 THB.');
  await app.press('common.confirmCancel');
  await sees(page, 'Cancellation refund · on its way2,250.00 THB');
  await sweepIn(0);
  await page.goto('/history');
  await option(page, 'Payments').click();
  await card(page, 'Refunded').click();
  await sees(page, 'Cancellation refund · sent2,250.00 THB');
});

test('when the answer to Pay is lost, the app finds out instead of offering Pay again', async ({ page }) => {
  await app.openModel();
  await app.choosePoint();
  await button(page, 'Continue').click();
  await expect.poll(() => deviceStorage(page)).toMatch(/planId\W+lom-city-daily/);
  await restartWithoutBackend(page, '/checkout/rental');
  await page.route('**/getServerTime', (route) => route.continue());
  await page.route('**/createRental', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Pay 1,250.00 THB').click();
  await sees(page, 'Checking your payment');
  await expect(button(page, 'Pay 1,250.00 THB')).toHaveCount(0);
  await page.route('**/getRequestOutcome', (route) => route.continue());
  await button(page, 'Check again').click();
  await restoreBackend(page);
  await sees(page, 'Payment successful');
  expect(await stored('devLedger')).toMatchObject([{ movedSatang: 125_000 }]);
});

test('a payment left pending, whose webhook was lost, is rechecked on the next open', async ({ page }) => {
  await page.goto('about:blank');
  await local.gateway.setNextOutcome('hang');
  const { paymentId } = await rider.book();
  await new FakeGateway(db, async () => undefined).finish(paymentId, 'succeed');
  expect(await stored('payments')).toMatchObject([{ status: 'pending' }]);
  await page.goto('/');
  await sees(page, 'Awaiting pickup');
});

test('an unpaid rental on Home leads back to its waiting payment, and on to the gateway’s page', async ({
  page,
  context,
}) => {
  await local.gateway.setNextOutcome('hang');
  const { paymentId } = await rider.book(undefined, { method: 'card' });
  await db.doc(`payments/${paymentId}`).update({ pageUrl: 'https://pay.example.com/1' });
  await button(page, 'Pay 1,250.00 THB').click();
  const opened = context.waitForEvent('request', (request) => request.url().startsWith('https:'));
  await button(page, 'Open the payment page').click();
  expect((await opened).url()).toBe('https://pay.example.com/1');
});

test('Save QR gives a PNG that holds the PromptPay code', async ({ page }) => {
  await local.gateway.setNextOutcome('hang');
  await rider.book();
  await button(page, 'Pay 1,250.00 THB').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save QR').click()]);
  prepareZXingModule({
    overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
  });
  const picture = readFileSync(await download.path());
  const [{ qrPayload }] = await stored('payments');
  expect(picture.toString('latin1', 1, 4)).toBe('PNG');
  expect(await readBarcodes(picture)).toMatchObject([{ text: qrPayload }]);
});

test('offline, pickup, swap and return each say so without sending anything', async ({ page, context }) => {
  const rental = await rider.book();
  const sent = [];
  page.on(
    'request',
    (request) => /confirmPickup|swapBattery|returnRental/.test(request.url()) && sent.push(request.url()),
  );
  async function tryOffline(path, codeName, before = () => undefined) {
    await page.goto(path);
    await before();
    await app.fill(codeName, 'ST-HUB');
    await context.setOffline(true);
    await sees(page, 'Offline.');
    await app.press('scanner.submit');
    await sees(page, 'No connection, try again');
    await context.setOffline(false);
  }
  await tryOffline(`/pickup/${rental.id}`, 'rental.bikeCode');
  await rider.pickUp(rental);
  await tryOffline('/swap-at/hub', 'swaps.stationCode');
  await tryOffline(`/return/${rental.id}`, 'rental.bikeCode', () => app.press('rental.scanToReturn'));
  expect(sent).toEqual([]);
});
