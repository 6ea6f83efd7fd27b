import { db, resetBackend } from './support/backend';
import { AT_SIAM, option, sees, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { stepsIn, THAI_RIDER, VISITOR } from './support/steps';
import { tour } from './support/tour';

test.use({ locale: 'th-TH' });
test.describe.configure({ timeout: 240_000 });
test.beforeEach(async ({ page }) => {
  await resetBackend();
  await db.doc('plans/lom-city-monthly').update({ includedSwaps: 0 });
  await page.goto('/');
  await sees(page, 'สลับแบต แล้วไปต่อ');
});

test('acceptance 12: switching from Thai to English relabels every screen without a restart', async ({ page }) => {
  await option(page, 'English').click();
  // The tour below runs axe on these same screens.
  await tour(page, 'test-results/tour-en', { language: 'en', details: VISITOR, runsAxe: false });

  // Screens that are already mounted follow too.
  for (const [from, language, name] of [
    ['en', 'th', 'ไทย'],
    ['th', 'en', 'English'],
  ]) {
    await stepsIn(page, from).openTab('Profile');
    await option(page, name).click();
    for (const tab of ['Home', 'Rent', 'Stations', 'History', 'Profile']) {
      await stepsIn(page, language).openTab(tab);
      await inspect(page, `test-results/switched/${language}-${tab}.png`, { language });
    }
  }
});

test.describe('on a small phone', () => {
  test.use({ ...AT_SIAM, viewport: { width: 320, height: 568 } });

  test('every screen fits in Thai, with large text and very long names', async ({ page }) => {
    await db.doc('models/lom-city').update({ name: 'Lom City Long Range Delivery Edition รุ่นพิเศษสำหรับไรเดอร์' });
    await db.doc('stations/hub').update({ name: 'ตู้สยามสแควร์ชั้นใต้ดินฝั่งตรงข้ามศูนย์การค้าใกล้ทางออกสถานีรถไฟฟ้าหมายเลขสี่' });
    await tour(page, 'test-results/tour-th', { language: 'th', details: THAI_RIDER, textScale: 1.3 });
  });
});
