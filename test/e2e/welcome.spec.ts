import { expect } from '@playwright/test';
import { latestMessages } from '../../dev/backend/outbox';
import { auth, db, newEmail, PASSWORD, resetBackend, signIn, signInNewRider } from './support/backend';
import { sheet } from './support/finder';
import { button, field, option, sees, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await resetBackend();
  await page.goto('/');
});

test('a phone signs in with a pasted message, after a failed network, a wrong code and a restart', async ({ page }) => {
  await field(page, 'Phone number').fill('๐๘๑ ๒๓๔ ๕๖๗๘');
  await page.route('**/sendSignInCode', (route) => route.abort(), { times: 1 });
  await button(page, 'Send code').click();
  await sees(page, 'No connection, try again');
  await button(page, 'Send a new code').click();
  await sees(page, 'We sent it to 081 234 5678.');
  const [{ text }] = await latestMessages(db);
  await field(page, '6-digit code').fill(text.startsWith('0') ? '999999' : '000000');
  await button(page, 'Sign in').click();
  await sees(page, 'Wrong code.');
  await page.reload();
  await field(page, '6-digit code').fill(text);
  await button(page, 'Sign in').click();
  await sees(page, 'Your details');
  await expect(field(page, 'Phone number')).toHaveValue('081 234 5678');
});

test('a wrong password keeps the rider on Welcome, where they can ask for a reset link', async ({ page }) => {
  const { email } = await auth.createUser({ email: newEmail(), password: `not ${PASSWORD}` });
  await signIn(page, email);
  await sees(page, 'Wrong e-mail or password.');
  await button(page, 'Forgot password?').click();
  await sees(page, 'If this address has an account');
  expect(await latestMessages(db)).toMatchObject([{ to: email }]);
});

test('the language switches live and is remembered', async ({ page }) => {
  await option(page, 'ไทย').click();
  await sees(page, 'สลับแบต แล้วไปต่อ');
  await expect.poll(() => page.evaluate(() => localStorage['persist:ui'])).toMatch(/language\W+th/);
  await page.reload();
  await sees(page, 'สลับแบต แล้วไปต่อ');
});

test('in a wide window the app stays a phone-width column', async ({ page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await expect.poll(() => button(page, 'Send code').boundingBox()).toMatchObject({ x: 476, width: 448 });
});

test('a link to a record that is not the rider’s says so, with a way back', async ({ page }) => {
  await signInNewRider(page);
  for (const path of ['/rentals/nope?just=paid', '/checkout/swap_fee/a%2Fb']) {
    await page.goto(path);
    await sees(page, 'We can’t find that record.');
  }
  await button(page, 'Back').click();
  await sees(page, 'Ready to ride?');
});

test('a station link opened before sign-in is followed after it', async ({ page }) => {
  await signInNewRider(page, '/stations/hub');
  await sees(sheet(page), 'Siam Hub');
});
