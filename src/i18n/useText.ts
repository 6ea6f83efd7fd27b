import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from './format';

export function useText(): { t: TFunction; format: Format } {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'th' ? 'th' : 'en';
  return useMemo(() => ({ t, format: createFormat(language, t) }), [t, language]);
}
