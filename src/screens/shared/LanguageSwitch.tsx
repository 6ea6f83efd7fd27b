import type { ReactNode } from 'react';
import { LANGUAGES, type Language } from '../../../domain/language';
import { Segments } from '../../components/Segments';
import { useUiDispatch } from '../../hooks/useStore';
import { useText } from '../../i18n/useText';
import { preferenceChosen } from '../../store/slices/settingsSlice';

// Each in its own language, so that a rider can always find theirs.
const NAMES: Record<Language, string> = { th: 'ไทย', en: 'English' };

export function LanguageSwitch(): ReactNode {
  const { t, format } = useText();
  const dispatch = useUiDispatch();
  return (
    <Segments
      label={t('common.language')}
      options={LANGUAGES}
      value={format.language}
      nameOf={(language) => NAMES[language]}
      onChange={(language) => dispatch(preferenceChosen({ language }))}
    />
  );
}
