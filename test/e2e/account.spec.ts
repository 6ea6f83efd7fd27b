import { expect } from '@playwright/test';
import { writeAll } from '../../dev/seed/writeAll';
import { meterReads } from '../../dev/stack/readMeter';
import { auth, db, resetBackend, signInNewRider, stored } from './support/backend';
import { button, card, deviceStorage, field, option, sees, test } from './support/fixtures';
import { stepsIn } from './support/steps';

let app, rider;
test.beforeEach(async ({ page }) => {
  app = stepsIn(page);
  await resetBackend();
  rider = await signInNewRider(page);
});

test('details are edited with the ID masked, bad input is named, and typing is not lost without a question', async ({
  page,
}) => {
  await rider.saveProfile({ idNumber: '1234567890121' });
  await page.goto('/profile');
  await card(page, 'Edit details').click();
  await expect(field(page, 'Thai ID or passport number')).toHaveValue('••••••••••121');
  await page.getByRole('switch', { name: 'Lifetime licence' }).click();
  await app.saveDetails({ fullName: '<b>New</b> Name', licenceExpiry: '1/2/70' });
  await sees(page, 'Write the year in full');
  await button(page, 'Back').click();
  await button(page, 'Not now').click();
  await page.context().setOffline(true);
  await sees(page, 'Offline.');
  await app.saveDetails({ licenceExpiry: '1/2/2590' });
  const back = await button(page, 'Back').boundingBox();
  await expect.poll(async () => (await page.getByRole('alert').boundingBox()).y).toBeGreaterThan(back.y + back.height);
  await page.context().setOffline(false);
  await expect(page.getByText('Offline.')).toHaveCount(0);
  await app.press('profile.save');
  await sees(page, '<b>New</b> Name');
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await option(page, 'ไทย').click();
  await expect
    .poll(() => stored('users'))
    .toMatchObject([{ idNumber: '1234567890121', licenceExpiry: '2047-02-01', notifications: false, language: 'th' }]);
});

test('a language chosen and taken back while offline stays taken back', async ({ page, context }) => {
  const user = db.doc(`users/${rider.uid}`);
  await app.openTab('Profile');
  await context.setOffline(true);
  await sees(page, 'Offline.');
  for (const name of ['ไทย', 'English']) await option(page, name).click();
  const { updateTime } = await user.get();
  await context.setOffline(false);
  await expect.poll(async () => (await user.get()).updateTime.isEqual(updateTime)).toBe(false);
  await expect.poll(() => stored('users')).toMatchObject([{ language: 'en' }]);
  await expect(option(page, 'English')).toBeChecked();
});

test('signing out leaves nothing of the rider for the next one', async ({ page }) => {
  await rider.startRiding();
  await sees(page, '1กข 1001');
  await app.openTab('Profile');
  await card(page, 'Sign out').click();
  await expect.poll(() => deviceStorage(page)).not.toMatch(new RegExp(`${rider.uid}|Sample Rider|1กข`));
  await signInNewRider(page, null);
  await expect(button(page, 'Rent a motorbike')).toBeVisible();
  await app.openTab('History');
  await sees(page, 'No rentals yet');
});

test('deleting is blocked while riding, and otherwise states the refund and clears everything', async ({ page }) => {
  const rental = await rider.startRiding();
  await sees(page, 'Riding');
  await app.openTab('Profile');
  await card(page, 'Delete account').click();
  await sees(page, 'Return your bike before you delete your account.');
  await rider.giveBack(rental);
  await rider.book();
  await app.openTab('Home');
  await sees(page, 'Awaiting pickup');
  await app.openTab('Profile');
  await card(page, 'Delete account').click();
  await sees(page, 'cancelled and 1,250.00 THB refunded');
  await app.press('profile.confirmDelete');
  await app.fill('payouts.numbers.promptpay', '081 234 5678');
  await app.press('payouts.saveAndDelete');
  await sees(page, 'Your account has been deleted.');
  await expect.poll(() => deviceStorage(page)).not.toContain(rider.uid);
  await expect(auth.getUser(rider.uid)).rejects.toThrow('no user record');
});

test('History with 5,000 swaps reads one page, the next when the rider scrolls, and keeps its place on Back', async ({
  page,
}) => {
  await page.goto('about:blank');
  await rider.startRiding();
  const swap = await rider.swap('hub', 'BAT-HUB-1');
  const older = Array.from({ length: 4999 }, (_, index) => ({
    ...swap,
    id: `old${9999 - index}`,
    station: { name: `Stop ${index + 1}.` },
    createdAt: new Date(1e12),
  }));
  await writeAll(db, 'swaps', older);
  const takeTraffic = await meterReads(page);
  await page.goto('/history');
  await expect.poll(() => deviceStorage(page)).toContain('Stop 2.');
  await takeTraffic();
  await option(page, 'Swaps').click();
  await card(page, 'Siam Hub').hover();
  await expect.poll(() => deviceStorage(page)).toContain('Stop 24.');
  expect((await takeTraffic()).reads).toBeLessThan(35);
  await page.mouse.wheel(0, 2600);
  await card(page, 'Stop 25.').click();
  await button(page, 'Back').click();
  await expect(card(page, 'Stop 25.')).toBeInViewport();
});
