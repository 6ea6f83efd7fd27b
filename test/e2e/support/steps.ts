import { textIn } from '../../../src/i18n/text';
import { newEmail, PASSWORD } from './backend';
import { button, card, field, option, tab } from './fixtures';

/** A rider's steps through the app, in either language. */
export function stepsIn(page, language = 'en') {
  const t = (key, values = {}) =>
    key
      .split('.')
      .reduce((node, part) => node[part], textIn(language))
      .replace(/{{(\w+)}}/g, (_, name) => values[name]);
  const press = (key, values) => button(page, t(key, values)).last().click();
  const fill = (key, value) => field(page, t(key)).fill(value);
  const openTab = (name) => tab(page, t(`common.tabs.${name}`)).click();
  return {
    t,
    press,
    fill,
    openTab,
    async signUp() {
      await option(page, t('welcome.ways.email')).click();
      await press('welcome.toSignUp');
      await fill('welcome.email', ` ${newEmail().toUpperCase()} `);
      await fill('welcome.password', PASSWORD);
      await press('welcome.signUp');
    },
    async saveDetails(details) {
      await field(page, t('profile.fullName')).waitFor();
      for (const [name, value] of Object.entries(details)) await fill(`profile.${name}`, value);
      await press('profile.save');
    },
    async openModel() {
      await openTab('Rent');
      await card(page, 'Lom Motors').click();
      await card(page, 'Lom City').click();
    },
    async choosePoint(name = /Bangkok|กรุงเทพ/) {
      await card(page, new RegExp(`^(${t('booking.point')}|${t('booking.pickUpAt', { place: '' })})`)).click();
      await option(page, name).click();
    },
    async typeCode(key, code) {
      await fill(key, code);
      await press('scanner.submit');
    },
  };
}

export const THAI_RIDER = {
  fullName: 'ผู้ขับขี่ ทดสอบ',
  phone: '๐๘๑-๒๓๔-๕๖๗๘',
  idNumber: '1-2345-67890-12-1',
  licenceNo: 'กท 6100/7788',
  licenceExpiry: '31 ธ.ค. 2599',
};
export const VISITOR = {
  fullName: 'Test Visitor',
  phone: '0044 7400 123456',
  idNumber: 'ab 1234567',
  licenceNo: 'test9-7788',
  licenceExpiry: '31/12/2056',
};
