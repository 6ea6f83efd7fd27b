import type { Language } from '../../../domain/language';
import { common } from './common';
import { invalid } from './invalid';
import { reasons } from './reasons';
import { stations } from './stations';
import { welcome } from './welcome';

const subjects = { common, invalid, reasons, stations, welcome };

export type Text = { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['en'] };

export function textIn(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(subjects).map(([subject, text]) => [subject, text[language]]));
}
