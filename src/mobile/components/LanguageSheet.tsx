import { type Language, LANGUAGES } from '@reliefmark/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../hooks/usePreferences';
import { OptionSheet } from './OptionSheet';

/** Each language is named in itself, so that a user can leave one that they cannot read. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
};

export function LanguageSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [preferences, updatePreferences] = usePreferences();
  return (
    <OptionSheet<Language | 'system'>
      title={t('settings.language')}
      options={[
        { value: 'system', label: t('settings.followPhone') },
        ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={preferences.language}
      onChange={language => updatePreferences({ language })}
      onClose={onClose}
    />
  );
}
