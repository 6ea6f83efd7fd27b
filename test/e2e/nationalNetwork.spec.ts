import { expect } from '@playwright/test';
import { generateStations } from '../../bench/stations';
import { away, station } from '../support/places';
import { setStock } from './support/backend';
import { chip, EVENING, openStations, pin, row, search } from './support/finder';
import { countReads } from './support/firestoreTraffic';
import { AT_SIAM, button, deviceStorage, sees, tab, test } from './support/fixtures';

test.use(AT_SIAM);

test('with 2,500 stations, a reopening costs under 250 reads and all that is on screen is live', async ({ page }) => {
  const network = generateStations(2499).map((place, index) => ({
    ...place,
    chargedAvailable: index % 5,
    updatedAt: EVENING,
  }));
  await openStations(page, [
    ...network,
    station('island', { name: 'Quokka Island', ...away(-60), chargedAvailable: 0 }),
  ]);
  await sees(page, '2500 stations');
  await chip(page, 'Has charged batteries').click();
  await expect.poll(async () => /charged\W+true/.test(await deviceStorage(page))).toBe(true);

  const reads = await countReads(page);
  await page.goto('/');
  await tab(page, 'Stations').click();
  await sees(page, '1999 stations');
  await button(page, 'List').click();
  await page.waitForTimeout(1500);
  await button(page, 'Map').click();
  await page.waitForTimeout(1500);
  const COUNT_QUERY_READS = 4;
  await expect.poll(reads.documents).toBeGreaterThan(10);
  const billed = (await reads.billed()) + COUNT_QUERY_READS;
  expect(billed).toBeLessThanOrEqual(250);
  console.log(`Reads on reopening: ${billed}`);

  await search(page).fill('quokka');
  await search(page).press('Enter');
  await sees(page, 'Filters hide 1 station.');
  await button(page, 'List').click();
  await setStock('island', 4);
  await row(page, 'Quokka Island').click();
  await button(page, 'Close').click();
  await button(page, 'Map').click();
  await setStock('island', 0);
  await expect(pin(page, 'Quokka Island')).toHaveCount(0);
  await setStock('island', 7);
  await expect(pin(page, 'Quokka Island')).toHaveAttribute('src', /stocked_7/);
});
