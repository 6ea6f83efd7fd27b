import type { Language } from '../language';
import { placeName, type Station } from './station';

// Every option is given, because the defaults for Thai differ between Hermes and other engines.
const OPTIONS: Intl.CollatorOptions = { numeric: true, ignorePunctuation: true, sensitivity: 'variant' };
const collators: Record<Language, Intl.Collator> = {
  th: new Intl.Collator('th', OPTIONS),
  en: new Intl.Collator('en', OPTIONS),
};

/** Dictionary order of the names as shown: a leading Thai vowel sorts by its consonant, and 71 comes before 101. */
export function byName(stations: readonly Station[], language: Language): Station[] {
  const { compare } = collators[language];
  return [...stations].sort((a, b) => compare(placeName(a, language), placeName(b, language)));
}
