import { expect } from '@playwright/test';
import { away } from '../support/places';
import { db, setStock } from './support/backend';
import { cardName, chip, drag, figure, names, openStations, pin, row, search, sheet } from './support/finder';
import { AT_SIAM, button, geolocation, sees, tab, test } from './support/fixtures';

async function zoomOut(page, by) {
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, by);
}

test.use(AT_SIAM);
test.beforeEach(({ page }) => openStations(page));

test('the map opens on the rider and the nearest stations, each state with its own pin', async ({ page }) => {
  await expect(page.getByAltText('You are here')).toBeInViewport();
  for (const name of ['Ekkamai', 'Lat Phrao 71', 'Siam A']) await expect(pin(page, name)).toBeInViewport();
  await zoomOut(page, 60);
  const images = { Ekkamai: /stocked_6/, 'Lat Phrao 71': /low_1/, 'Lat Phrao 101': /empty_0/, 'Bang Na': /closed/ };
  for (const [name, image] of Object.entries(images)) {
    await expect(pin(page, name)).toBeInViewport();
    await expect(pin(page, name)).toHaveAttribute('src', image);
  }
  await expect(pin(page, 'Chaeng Watthana')).toHaveCount(0);
});

test('live data and GPS leave the camera alone, and "my location" brings it back', async ({ page, context }) => {
  await pin(page, 'Ekkamai').waitFor();
  await drag(page, { x: 100, y: 520 }, { x: 40, y: -60 });
  const [before, rider] = [await pin(page, 'Lat Phrao 71').boundingBox(), page.getByAltText('You are here')];
  await setStock('ekkamai', 2);
  await context.setGeolocation(geolocation(away(4)));
  await page.clock.fastForward(21_000);
  await expect(pin(page, 'Ekkamai')).toHaveAttribute('src', /low_2/);
  await expect(rider).not.toBeInViewport();
  expect(await pin(page, 'Lat Phrao 71').boundingBox()).toEqual(before);
  await button(page, 'My location').click();
  await expect(rider).toBeInViewport();
});

test('a cluster splits on a tap, and stations at one spot open a chooser', async ({ page }) => {
  await pin(page, 'Ekkamai').waitFor();
  await zoomOut(page, 2000);
  await pin(page, /Group of \d stations, none usable/).dispatchEvent('click');
  await expect(pin(page, 'Lat Phrao 101')).toBeInViewport();
  await page.reload();
  await pin(page, /Siam/).last().click();
  await expect(names(sheet(page))).toHaveCount(2);
  await row(page, 'Siam B').click();
  await figure(page, '5 charged batteries');
  await expect(pin(page, 'Siam B')).toHaveAttribute('src', /selected/);
});

test('leaving a search either way moves the map to its results, and the filter drives the map too', async ({
  page,
}) => {
  await search(page).fill('หลักสี่');
  await search(page).press('Enter');
  await expect(pin(page, 'Chaeng Watthana')).toBeInViewport();
  await page.goto('/stations');
  await search(page).fill('lat phrao');
  await expect(names(page)).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(pin(page, /Lat Phrao/)).toHaveCount(2);
  await expect(pin(page, 'Ekkamai')).toHaveCount(0);
  await chip(page, 'Has charged batteries').click();
  await expect(pin(page, /Lat Phrao/)).toHaveCount(1);
  await sees(page, '1 station');
});

test('the sheet shows the station, and changes as time passes with no new data', async ({ page }) => {
  await pin(page, 'Ekkamai').click();
  for (const name of ['6 charged batteries', '500 m from you', '2 min estimated ride']) await figure(page, name);
  const facts = ['Open · closes 22:00', '1 Ekkamai Rd', 'เขตวัฒนา', 'Every day', '06:00–22:00'];
  for (const fact of facts) await sees(sheet(page), fact);
  await expect(sheet(page)).not.toContainText('may be out of date');
  await page.clock.fastForward('11:00');
  await sees(sheet(page), 'Updated 11 min ago · may be out of date');
  await page.clock.fastForward('10:00');
  await sees(sheet(page), 'Closed · opens Tue 06:00');
  await expect(pin(page, 'Ekkamai')).toHaveAttribute('src', /closed_selected/);
});

test('the sheet leaves its pin in view, and fills the screen and closes by tap and by drag', async ({ page }) => {
  await pin(page, 'Lat Phrao 71').click();
  const top = async () => (await sheet(page).boundingBox()).y;
  const pinClearance = async () => (await top()) - (await pin(page, 'Lat Phrao 71').boundingBox()).y;
  await expect.poll(pinClearance).toBeGreaterThan(66);
  await page.getByRole('button', { name: 'show more' }).click();
  await expect.poll(top).toBe(0);
  for (const [y, state] of [
    [120, 'show more'],
    [-120, 'show less'],
  ]) {
    await drag(page, { x: 150, y: (await top()) + 25 }, { x: 0, y });
    await expect(page.getByRole('button', { name: state })).toBeVisible();
  }
  await expect.poll(top).toBeLessThan(200);
  await drag(page, { x: 150, y: (await top()) + 10 }, { x: 0, y: 550 });
  await expect(sheet(page)).toHaveCount(0);
});

test('a station that empties under the filter keeps its sheet and offers the three nearest usable ones', async ({
  page,
}) => {
  await chip(page, 'Has charged batteries').click();
  await pin(page, 'Ekkamai').click();
  await setStock('ekkamai', 0);
  await figure(page, 'No charged batteries');
  await expect(names(sheet(page))).toHaveText(['Lat Phrao 71', 'Siam A', 'Siam B']);
  await expect(pin(page, 'Ekkamai')).toHaveAttribute('src', /empty_0_selected/);
  await button(page, 'Close').click();
  await expect(pin(page, 'Ekkamai')).toHaveCount(0);
});

test('a link opens the sheet, which warns of closing time and gives two-wheeler directions', async ({
  page,
  context,
}) => {
  await page.goto('/stations/chaeng');
  await sees(sheet(page), 'Closes before you arrive');
  await expect(pin(page, 'Chaeng Watthana')).toBeInViewport();
  const request = context.waitForEvent('request', (sent) => sent.url().includes('google.com/maps'));
  await button(page, 'Directions').click({ delay: 400 });
  expect((await request).url()).toContain(`destination=${away(11).lat},${away(11).lng}&travelmode=two-wheeler`);
  await db.doc('stations/chaeng').delete();
  await sees(page, 'That station is no longer listed.');
});

test('Home offers the nearest open and stocked station, and opens it on the map', async ({ page }) => {
  await drag(page, { x: 60, y: 520 }, { x: 300, y: -400 });
  await tab(page, 'Home').click();
  await sees(page, 'Ekkamai');
  await setStock('ekkamai', 0);
  await page.getByRole('button', { name: 'Lat Phrao 71' }).click();
  await figure(page, '1 charged battery');
  await expect.poll(async () => Math.abs((await pin(page, 'Lat Phrao 71').boundingBox()).x - 160)).toBeLessThan(20);
  await expect(pin(page, 'Lat Phrao 71')).toBeInViewport({ ratio: 1 });
});

test('unknown stock is not zero, and unreadable hours are shown as typed', async ({ page }) => {
  await page.goto('/stations/huai');
  await figure(page, 'Stock unknown');
  for (const fact of ['Hours not confirmed', 'โทรสอบถาม']) await sees(sheet(page), fact);
  await expect(pin(page, 'ห้วยขวาง')).toHaveAttribute('src', /unknown/);
});

test('a landmark, a long press and the cards each move the answer', async ({ page }) => {
  await expect(cardName(page)).toHaveText('Ekkamai');
  await cardName(page).hover();
  await page.mouse.wheel(360, 0);
  await expect(pin(page, 'Lat Phrao 71')).toHaveAttribute('src', /selected/);
  await search(page).fill('สนามบินดอนเมือง');
  await sees(page, /Airport · /);
  await search(page).press('Enter');
  await expect(page.getByAltText('The place that you chose')).toBeInViewport();
  await expect(cardName(page)).toHaveText('Siam A');
  await page.getByRole('button', { name: /, clear$/ }).click();
  const { x, y } = await pin(page, 'Lat Phrao 71').boundingBox();
  await page.mouse.click(x + 24, y + 60, { button: 'right' });
  await expect(cardName(page)).toHaveText('Lat Phrao 71');
});
