import { expect } from '@playwright/test';
import { generateStations } from '../../bench/stations';
import { writeAll } from '../../dev/seed/writeAll';
import { meterReads } from '../../dev/stack/readMeter';
import { nearest } from '../../domain/geo';
import { placeName } from '../../domain/stations/station';
import { away, SIAM, station } from '../support/places';
import { db, repack, resetBackend, setStock, signInNewRider } from './support/backend';
import { cardName, chip, names, search } from './support/finder';
import { AT_SIAM, button, sees, tab, test } from './support/fixtures';

test.use({ ...AT_SIAM, viewport: { width: 360, height: 640 } });

test('with 2,500 stations, the whole network is right within the budget of reads', async ({ page }) => {
  const network = generateStations(2499).map((place) => ({ ...place, hours: '24/7', chargedAvailable: 8 }));
  await resetBackend([...network, station('island', { name: 'Quokka Island', ...away(-60), chargedAvailable: 0 })]);
  const takeTraffic = await meterReads(page);
  async function expectTraffic(reads, kB = Infinity) {
    await page.waitForTimeout(1500);
    const traffic = await takeTraffic();
    expect(traffic.reads).toBeGreaterThan(1);
    expect(traffic.reads).toBeLessThanOrEqual(reads);
    expect(traffic.bytes / 1000).toBeLessThanOrEqual(kB);
  }

  await signInNewRider(page);
  await tab(page, 'Stations').click();
  await sees(page, '2500 stations');
  await expectTraffic(60, 600);
  await page.reload();
  await sees(page, '2500 stations');
  await expectTraffic(30);

  await db.doc('stations/island').update({ name: 'Wombat Island' });
  await repack();
  await expectTraffic(5);

  await chip(page, 'Has charged batteries').click();
  const nearby = nearest(network, SIAM, 37);
  await writeAll(
    db,
    'stations',
    nearby.slice(0, 36).map(({ id }) => ({ id, chargedAvailable: 0 })),
  );
  await repack();
  await sees(page, '2463 stations');
  await expect(cardName(page)).toHaveText(placeName(nearby[36], 'en'));

  await search(page).fill('wombat island');
  await sees(page, 'Filters hide 1 station.');
  await setStock('island', 4);
  await expect(names(page)).toHaveText(['Wombat Island']);
  await button(page, 'Clear search').click();
  await button(page, 'Back').click();

  await button(page, 'List').click();
  const rows = page.getByTestId('station-row');
  await expect(rows.nth(3)).toBeInViewport({ ratio: 1 });
  await rows.first().hover();
  await page.mouse.wheel(0, 900);
  const farDown = rows.filter({
    has: page.getByText(placeName(nearest(network, SIAM, 49)[48], 'en'), { exact: true }),
  });
  await farDown.hover();
  const { y } = await farDown.boundingBox();
  await farDown.click();
  await button(page, 'Close').click();
  expect((await farDown.boundingBox()).y).toBe(y);
  await tab(page, 'Home').click();
  await expect(farDown).toBeHidden();
  await tab(page, 'Stations').click();
  await farDown.waitFor();
  expect((await farDown.boundingBox()).y).toBe(y);
});
