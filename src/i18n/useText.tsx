import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLanguage, i18n } from '.';
import type { Language } from '../../domain/language';
import { createFormat, type Format } from './format';

const MAX_REMEMBERED = 2000;

interface Wording {
  t: TFunction;
  format: Format;
}

function wordingIn(language: Language): Wording {
  const translate = i18n.getFixedT(language) as unknown as (key: string, values?: object) => string;
  // Rows and pins ask for the same few sentences on every keystroke.
  const sentences = new Map<string, string>();
  const t = ((key: string, values?: object) => {
    const id = values ? key + JSON.stringify(values) : key;
    if (sentences.size >= MAX_REMEMBERED) sentences.clear();
    if (!sentences.has(id)) sentences.set(id, translate(key, values));
    return sentences.get(id);
  }) as TFunction;
  return { t, format: createFormat(language, t) };
}

const WordingContext = createContext(wordingIn(deviceLanguage));

/** Holds the app's one subscription to the language, which hundreds of rows and pins would otherwise each make. */
export function TextProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useTranslation(undefined, { i18n }).i18n.language === 'th' ? 'th' : 'en';
  return <WordingContext value={useMemo(() => wordingIn(language), [language])}>{children}</WordingContext>;
}

export function useText(): Wording {
  return use(WordingContext);
}
