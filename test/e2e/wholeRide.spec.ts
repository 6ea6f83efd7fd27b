import { expect } from '@playwright/test';
import { serveBackOffice } from '../../dev/backOffice/server';
import { db, resetBackend, signInNewRider, stored, SWAP_STATIONS, sweepIn } from './support/backend';
import { row, sheet } from './support/finder';
import { AT_SIAM, button, card, sees, test } from './support/fixtures';
import { stepsIn } from './support/steps';

test.use({ ...AT_SIAM, permissions: ['geolocation', 'camera'] });

/** A camera that sees whatever picture `pointAt` was last given. */
function canvasCamera() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 400 });
  const picture = new Image();
  window.pointAt = (src) => (picture.src = src);
  setInterval(
    () =>
      picture.naturalWidth
        ? canvas.getContext('2d').drawImage(picture, 0, 0, 400, 400)
        : canvas.getContext('2d').fillRect(0, 0, 400, 400),
    100,
  );
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
}

test('a newcomer does a whole ride alone, scanning the back office’s codes with the camera', async ({
  page,
  browser,
}) => {
  await resetBackend();
  const server = await serveBackOffice(db, SWAP_STATIONS, 0);
  server.unref();
  const office = await browser.newPage();
  const inOffice = async (name) => {
    await office.goto(`http://127.0.0.1:${server.address().port}/?station=siam`);
    if (name) await Promise.all([office.waitForEvent('load'), button(office, name).click()]);
  };
  async function scan(caption) {
    await inOffice();
    await page.evaluate(
      (src) => window.pointAt(src),
      await office.locator('figure', { hasText: caption }).locator('img').getAttribute('src'),
    );
  }
  await page.addInitScript(canvasCamera);
  await signInNewRider(page);

  await stepsIn(page).openModel();
  await button(page, 'Continue').click();
  await inOffice('hang');
  await button(page, 'Pay 1,250.00 THB').click();
  await expect(page.getByRole('img', { name: 'PromptPay QR code' })).toBeVisible();
  await inOffice('Pay it');
  await button(page, 'Confirm pickup').click();
  await scan('1กข');
  await sees(page, 'The bike is yours');
  await button(page, 'Back').click();

  for (const command of ['Ride 40 km', 'Ride 40 km']) await inOffice(command);
  await card(page, '12%').click();
  await sees(page, 'Estimated range10 km');
  await card(page, 'Your battery is below 20%.').click();
  await sees(sheet(page), 'Siam Hub');
  await button(page, 'Close').click();
  await button(page, 'List').click();
  await expect(row(page, 'Chatuchak Edge')).toContainText(/(Close to|Near) your.* range/);
  await row(page, 'Rangsit Far').click();
  await sees(sheet(page), 'Beyond your battery’s range');
  await button(page, 'Close').click();
  await row(page, 'Siam Hub').click();
  await scan('Station');
  await button(page, 'Swap').click();
  await sees(page, 'Step 2 of 2');
  await scan('95%');
  await sees(page, 'Battery swapped');

  await button(page, 'Go to Home').click();
  await inOffice('Make 7 days late');
  await button(page, 'Return').click();
  await sees(page, 'Beyond the deposit750.00 THB');
  await scan('1กข');
  await button(page, 'Scan the bike').click();
  await sees(page, 'You owe 750.00 THB');
  await button(page, 'Pay 750.00 THB').click();
  await sees(page, 'Total750.00 THB');
  await button(page, 'Pay 750.00 THB').click();
  await sees(page, 'Payment successful');
  await office.close();
  await sweepIn(0);
  expect((await stored('devLedger')).reduce((sum, { movedSatang }) => sum + movedSatang, 0)).toBe(
    (250 + 7 * 250) * 100,
  );
});
