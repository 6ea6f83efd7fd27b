import { expect } from '@playwright/test';
import { makeLate, rideBike } from '../../dev/backOffice/bikes';
import { MINUTE_MS } from '../../domain/time';
import { local, resetBackend, signInNewRider, stored, sweepIn } from './support/backend';
import {
  button,
  card,
  deviceStorage,
  geolocation,
  option,
  restartWithoutBackend,
  sees,
  test,
} from './support/fixtures';
import { stepsIn, THAI_RIDER } from './support/steps';

let app;
test.beforeEach(async ({ page }) => {
  app = stepsIn(page);
  await resetBackend();
});

const pickupQr = (page) => page.getByRole('img', { name: 'Pickup QR code' });

async function openCheckout(page) {
  const rider = await signInNewRider(page);
  await app.openModel();
  await app.choosePoint();
  await option(page, 'Daily').click();
  await button(page, 'Continue').click();
  return rider;
}

async function returnBike(page) {
  await button(page, 'Return').click();
  await button(page, 'Scan the bike').click();
  await app.typeCode('rental.bikeCode', 'BIKE-1001');
  await sees(page, 'Final charges');
}

test('acceptance 1: a new rider signs up, completes the profile, and lands on Home with an empty History', async ({
  page,
}) => {
  await page.goto('/');
  await app.signUp();
  await app.saveDetails(THAI_RIDER);
  await expect(button(page, 'Rent a motorbike')).toBeVisible();
  await page.reload();
  await app.openTab('History');
  await sees(page, 'No rentals yet');
  expect(await stored('users')).toMatchObject([
    { phone: '+66812345678', idNumber: '1234567890121', licenceExpiry: '2056-12-31' },
  ]);
  expect(await deviceStorage(page)).not.toMatch(/1234567890121|6100\/7788/);
});

test('acceptance 2: a daily plan of 250 THB with a 1,000 THB deposit shows 1,250.00 THB at Checkout', async ({
  page,
}) => {
  await openCheckout(page);
  for (const line of ['Rental price250.00 THB', 'Deposit1,000.00 THB', 'Total1,250.00 THB']) await sees(page, line);
});

test('acceptance 3: a successful payment makes the rental paid, shows the pickup QR and adds to History', async ({
  page,
}) => {
  await openCheckout(page);
  await button(page, 'Pay 1,250.00 THB').dblclick();
  await expect(pickupQr(page)).toBeVisible();
  expect(await stored('rentals')).toMatchObject([{ state: 'paid' }]);
  await button(page, 'Back').click();
  await app.openTab('History');
  await option(page, 'Payments').click();
  await expect(page.getByRole('button', { name: 'Rental and deposit' })).toHaveText([/Succeeded[^]*1,250.00 THB/]);
});

test('acceptance 4: a declined payment shows the reason, and the rental is cancelled after 15 minutes with no vehicle held', async ({
  page,
}) => {
  await openCheckout(page);
  await local.gateway.setNextOutcome('decline');
  await button(page, 'Pay 1,250.00 THB').click();
  await sees(page, 'There isn’t enough money in that account.');
  await sweepIn(14 * MINUTE_MS);
  expect(await stored('rentals')).toMatchObject([{ state: 'pending_payment' }]);
  await sweepIn(15 * MINUTE_MS);
  await sees(page, 'It wasn’t paid within 15 minutes.');
  expect(await stored('rentals')).toMatchObject([{ state: 'cancelled', vehicleId: null }]);
  expect((await stored('vehicles')).filter(({ status }) => status !== 'available')).toEqual([]);
});

test('acceptance 5: the wrong bike’s code is refused, and the right one makes the rental active', async ({ page }) => {
  await (await signInNewRider(page)).book();
  await button(page, 'Confirm pickup').click();
  await app.typeCode('rental.bikeCode', 'BIKE-1002');
  await sees(page, 'That isn’t your bike.');
  await app.typeCode('rental.bikeCode', 'BIKE-1001');
  await expect(button(page, 'Return')).toBeVisible();
  expect(await stored('rentals')).toMatchObject([{ state: 'active' }]);
});

test('acceptance 6: starting a second rental shows the one-rental limit', async ({ page }) => {
  const rider = await signInNewRider(page);
  await rider.startRiding();
  await app.openModel();
  await option(page, 'Daily').waitFor();
  await sees(page, 'You can have one rental at a time.');
  await expect(button(page, 'Continue')).toHaveCount(0);
  await expect(rider.book()).rejects.toThrow('one_rental');
});

test('acceptance 7: Swap is disabled at an empty station, and a 95% battery records a swap at a stocked one', async ({
  page,
}) => {
  const { id } = await (await signInNewRider(page)).startRiding();
  await rideBike(local.context.db, id, 40);
  await page.goto('/stations/bare');
  await expect(page.getByRole('img', { name: 'No charged batteries' })).toBeVisible();
  await expect(button(page, 'Swap')).toBeDisabled();
  await page.goto('/stations/hub');
  await button(page, 'Swap').click();
  await sees(page, '2 free swaps left');
  await app.typeCode('swaps.stationCode', 'st hub');
  await app.typeCode('swaps.batteryCode', 'BAT-HUB-1');
  for (const line of ['Battery swapped', 'Old battery50%', 'New battery95%']) await sees(page, line);
  expect(await stored('swaps')).toMatchObject([{ oldPct: 50, newPct: 95 }]);
});

test('acceptance 8: returning after 40 km with factors 0.05 and 0.01 records 1.600 kg', async ({ page }) => {
  const { id } = await (await signInNewRider(page)).startRiding();
  await rideBike(local.context.db, id, 40);
  await returnBike(page);
  expect(await stored('co2Records')).toMatchObject([{ km: 40, kgAvoided: 1.6 }]);
  await button(page, 'Back').click();
  await card(page, '1.600 kg').click();
  await expect(page.getByRole('img', { name: ': 1.600 kg' })).toHaveCount(1);
  await expect(page.getByRole('img', { name: ': 0.000 kg' })).toHaveCount(5);
});

test('acceptance 9: a return one day late costs the daily price, which comes off the deposit refund', async ({
  page,
  context,
}) => {
  const { id, pickupPoint } = await (await signInNewRider(page)).startRiding();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(geolocation(pickupPoint));
  await makeLate(local.context.db, id, 1);
  await sees(page, 'The late fee so far is 250.00 THB.');
  await returnBike(page);
  await sweepIn(0);
  await sees(page, 'Deposit refund · sent750.00 THB');
  expect(await stored('rentals')).toMatchObject([{ extraFeeThb: 250 }]);
});

test('acceptance 11: offline, Pay says so, and History and the pickup QR show, also after a restart', async ({
  page,
  context,
}) => {
  const rider = await openCheckout(page);
  await context.setOffline(true);
  await sees(page, 'Offline. Showing saved data.');
  await button(page, 'Pay 1,250.00 THB').click();
  await sees(page, 'No connection, try again');
  await context.setOffline(false);
  expect(await stored('payments')).toEqual([]);

  await page.goto('/');
  const { pickupCode } = await rider.book();
  const saved = (subject) => page.evaluate((key) => localStorage[key], `saved/rider/${rider.uid}/${subject}#0`);
  for (const subject of ['openRental', 'history/rentals']) await expect.poll(() => saved(subject)).toContain('"paid"');
  await restartWithoutBackend(page, '/');
  await sees(page, 'Offline. Showing saved data.');
  await button(page, 'Pickup QR code').click();
  await expect(pickupQr(page)).toBeVisible();
  await sees(page, pickupCode);
  await button(page, 'Back').click();
  await app.openTab('History');
  await expect(card(page, 'Lom City')).toContainText('250.00 THB');
});
