import { expect } from '@playwright/test';
import { db, setStock } from './support/backend';
import { chip, figure, names, openStations, pin, row, search, sheet } from './support/finder';
import { AT_SIAM, button, deviceStorage, restartWithoutBackend, sees, test } from './support/fixtures';

test.use(AT_SIAM);
test.beforeEach(async ({ page }) => {
  await openStations(page);
  await button(page, 'List').click();
});

test('rows are nearest first, a malformed document is skipped, and the chips and the view are remembered', async ({
  page,
}) => {
  await db.doc('stations/broken').set({ name: 7 });
  await expect(row(page, 'Ekkamai')).toContainText('500 m · ~2 minWatthana, Bangkok6');
  await chip(page, 'Open now').click();
  await sees(page, '7 stations');
  await expect(row(page, 'ห้วยขวาง')).toBeVisible();
  await chip(page, 'Has charged batteries').click();
  await expect.poll(() => deviceStorage(page)).toMatch(/charged\W+true/);
  await page.reload();
  await expect(names(page)).toHaveText(['Ekkamai', 'Lat Phrao 71', 'Siam A', 'Siam B', 'Chaeng Watthana']);
});

test('when filters hide every match, the list says how many and clears them', async ({ page }) => {
  await chip(page, 'Has charged batteries').click();
  await search(page).fill('ลาดพร้าว 101');
  await sees(page, 'Filters hide 1 station.');
  await button(page, 'Clear filters').click();
  await expect(names(page)).toHaveText(['Lat Phrao 101']);
});

test('rows hold still under a finger, and catch up when it lifts', async ({ page }) => {
  await chip(page, 'Has charged batteries').click();
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 330 }] });
  await setStock('ekkamai', 0);
  await expect(row(page, 'Ekkamai')).toContainText('empty');
  await touch.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  await expect(row(page, 'Ekkamai')).toHaveCount(0);
});

test('search highlights, marks close matches and names another keyboard’s reading', async ({ page }) => {
  await search(page).fill('หวยข');
  await expect(page.getByTestId('match').first()).toHaveText('ห้วยข');
  await search(page).fill('ekkamia');
  await expect(row(page, 'Ekkamai')).toContainText('Close match');
  await search(page).fill(']kfrihk;');
  await sees(page, 'Showing results for “ลาดพร้าว”');
  await expect(names(page)).toHaveCount(2);
  await search(page).fill('<img src=x> 🛵 qqq'.repeat(600));
  await sees(page, 'No station or place matches');
});

test('choosing a result shows it on the map, and an empty field offers it again until cleared', async ({ page }) => {
  await search(page).fill('chaeng');
  await row(page, 'Chaeng Watthana').click();
  await expect(pin(page, 'Chaeng Watthana')).toBeInViewport();
  await button(page, 'Close').click();
  await button(page, 'Clear search').click();
  await search(page).click();
  await button(page, 'chaeng').click();
  await expect(names(page)).toHaveText(['Chaeng Watthana']);
  await button(page, 'Clear search').click();
  await button(page, 'Clear').click();
  await expect(page.getByText('Recent searches')).toHaveCount(0);
});

test('after a restart with no connection, the saved stations can be searched, filtered and opened', async ({
  page,
}) => {
  await expect.poll(() => deviceStorage(page)).toContain('pack/stations/part/');
  await restartWithoutBackend(page, '/stations');
  await sees(page, 'Offline. Showing saved data.');
  await page.reload();
  await sees(page, '8 stations');
  await chip(page, 'Has charged batteries').click();
  await search(page).fill('ลาดพร้าว');
  await expect(names(page)).toHaveText(['Lat Phrao 71']);
  await row(page, 'Lat Phrao 71').click();
  await figure(page, '1 charged battery');
  await sees(sheet(page), 'may be out of date');
});
