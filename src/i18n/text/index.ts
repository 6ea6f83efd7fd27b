import type { Language } from '../../../domain/language';
import { booking } from './booking';
import { common } from './common';
import { help } from './help';
import { history } from './history';
import { invalid } from './invalid';
import { payments } from './payments';
import { payouts } from './payouts';
import { places } from './places';
import { profile } from './profile';
import { reasons } from './reasons';
import { reminders } from './reminders';
import { rental } from './rental';
import { savings } from './savings';
import { scanner } from './scanner';
import { stations } from './stations';
import { swaps } from './swaps';
import { welcome } from './welcome';

const subjects = {
  booking,
  common,
  help,
  history,
  invalid,
  payments,
  payouts,
  places,
  profile,
  reasons,
  reminders,
  rental,
  savings,
  scanner,
  stations,
  swaps,
  welcome,
};

export type Text = { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['en'] };

export function textIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(subjects).map(([subject, text]) => [subject, text[language]]));
}
