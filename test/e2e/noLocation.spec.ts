import { expect } from '@playwright/test';
import { SIAM } from '../support/places';
import { names, openStations, search } from './support/finder';
import { button, geolocation, sees, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openStations(page);
  await button(page, 'List').click();
});

test('acceptance 10: with location denied, stations are listed by name without distances, and area search works', async ({
  page,
}) => {
  await sees(page, 'No access to location.');
  await sees(page, '8 stationsby name');
  await expect(names(page)).toContainText(['Bang Na', 'Chaeng Watthana', 'Ekkamai', 'Lat Phrao 71', 'Lat Phrao 101']);
  await expect(page.getByText(/\d\sk?m · /)).toHaveCount(0);
  await search(page).fill('บางกะปิ');
  await expect(names(page)).toHaveText(['Lat Phrao 101']);
});

test('turning location on sorts the list by distance', async ({ page, context }) => {
  await sees(page, 'No access to location.');
  await context.setGeolocation(geolocation(SIAM));
  await context.grantPermissions(['geolocation']);
  await page.getByRole('button', { name: 'Turn on' }).click();
  await sees(page, 'nearest first');
  await expect(names(page).first()).toHaveText('Ekkamai');
});
