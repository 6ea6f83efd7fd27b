import { expect } from '@playwright/test';
import { newEmail, PASSWORD, signIn } from './support/backend';
import { button, sees, tab, test } from './support/fixtures';

test('a new rider signs up, and is still signed in after a restart', async ({ page }) => {
  await page.goto('/');
  await button(page, 'New here? Sign up').click();
  await page.getByLabel('E-mail', { exact: true }).fill(` ${newEmail().toUpperCase()} `);
  await page.getByLabel('Password', { exact: true }).fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await tab(page, 'Stations').waitFor();
  await page.reload();
  await expect(tab(page, 'Stations')).toBeVisible();
});

test('a wrong password keeps the rider on Welcome, and the language switches live and is remembered', async ({
  page,
}) => {
  await page.goto('/');
  await signIn(page, newEmail());
  await sees(page, 'Wrong e-mail or password.');
  await page.reload();
  await page.getByRole('radio', { name: 'ไทย' }).click();
  await sees(page, 'สลับแบต แล้วไปต่อ');
  await page.reload();
  await sees(page, 'สลับแบต แล้วไปต่อ');
});
