import { expect } from '@playwright/test';
import { away, station } from '../../support/places';
import { resetBackend, signInNewRider } from './backend';
import { tab } from './fixtures';

/** A Monday evening in Bangkok, in the past so that sign-in tokens stay valid on the page's clock. */
const EVENING = new Date('2026-01-05T21:40:00+07:00');

const place = (id, name, nameEn, district, position, chargedAvailable, hours = '24/7') =>
  station(id, {
    name,
    ...(nameEn && { nameEn }),
    address: `1 เขต${district} กรุงเทพมหานคร`,
    ...position,
    chargedAvailable,
    hours,
    updatedAt: EVENING,
  });

const TOWN = [
  {
    ...place('ekkamai', 'เอกมัย', 'Ekkamai', 'วัฒนา', away(0.5), 6, '06:00-22:00'),
    addressEn: '1 Ekkamai Rd, Watthana, Bangkok',
  },
  place('lp71', 'ลาดพร้าว 71', 'Lat Phrao 71', 'วังทองหลาง', away(0, 1), 1),
  place('lp101', 'ลาดพร้าว 101', 'Lat Phrao 101', 'บางกะปิ', away(-1.2), 0),
  place('bangna', 'บางนา', 'Bang Na', 'บางนา', away(0, -1.4), 4, 'Mo-Fr 06:00-18:00'),
  place('chaeng', 'แจ้งวัฒนะ', 'Chaeng Watthana', 'หลักสี่', away(11), 9, '06.00-22.00 น.'),
  place('huai', 'ห้วยขวาง', null, 'ห้วยขวาง', away(5, 3), null, 'โทรสอบถาม'),
  place('twin-a', 'สยาม ก', 'Siam A', 'ปทุมวัน', away(1.5, -0.6), 3),
  place('twin-b', 'สยาม ข', 'Siam B', 'ปทุมวัน', away(1.5, -0.6), 5),
];

/** Sets the page's clock, and has the server's agree with it from then on. */
async function setClocks(page, time) {
  await page.clock.install({ time });
  await page.route('**/getServerTime', async (route) => {
    const now = await page.evaluate(() => Date.now()).catch(() => null);
    const headers = { 'access-control-allow-origin': '*' };
    await (now ? route.fulfill({ json: { result: { record: { now } } }, headers }) : route.abort());
  });
}

export async function openStations(page, stations = TOWN) {
  await resetBackend(stations);
  await setClocks(page, EVENING);
  await signInNewRider(page);
  await tab(page, 'Stations').click();
}

export const names = (scope) =>
  scope
    .getByTestId('station-name')
    .filter({ visible: true })
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]');
export const row = (page, name) =>
  page.getByRole('button').and(page.getByTestId('station-row')).filter({ hasText: name });
export const cardName = (page) => page.getByTestId('station-cards').getByTestId('card-name').first();
export const figure = (page, name) => expect(sheet(page).getByRole('img', { name }).first()).toBeVisible();
export const pin = (page, name) => page.getByTestId('map').getByRole('button', { name });
export const chip = (page, name) => page.getByRole('checkbox', { name });
export const search = (page) => page.getByRole('searchbox');
export const sheet = (page) => page.getByRole('dialog');

export async function drag(page, from, by) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 20 });
  // A pause before letting go, or the map would glide on.
  await page.waitForTimeout(120);
  await page.mouse.up();
}
