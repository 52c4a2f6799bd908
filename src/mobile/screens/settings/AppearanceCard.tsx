import { resolveLanguage } from '@reliefmark/domain';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { LANGUAGE_NAMES, LanguageSheet } from '../../components/LanguageSheet';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { usePreferences } from '../../hooks/usePreferences';
import { TEXT_SCALES } from '../../services/preferences';

export function AppearanceCard(): ReactNode {
  const { t, i18n } = useTranslation();
  const [preferences, updatePreferences] = usePreferences();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | 'textScale' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const themeOptions = [
    { value: 'system', label: t('settings.followPhone') },
    {
      value: 'light',
      label: t('settings.theme.light'),
      description: t('settings.theme.lightHint'),
    },
    { value: 'dark', label: t('settings.theme.dark'), description: t('settings.theme.darkHint') },
  ] as const;
  const textScaleOptions = TEXT_SCALES.map(value => ({
    value,
    label:
      value === 1
        ? t('settings.followPhone')
        : t('settings.textSize.percent', { percent: value * 100 }),
  }));

  return (
    <>
      <RowCard>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[resolveLanguage([i18n.language])]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={SunMoon}
          title={t('settings.theme.title')}
          subtitle={themeOptions.find(({ value }) => value === preferences.theme)?.label}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          icon={ALargeSmall}
          title={t('settings.textSize.title')}
          subtitle={textScaleOptions.find(({ value }) => value === preferences.textScale)?.label}
          onPress={() => setOpenSheet('textScale')}
        />
      </RowCard>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'theme' && (
        <OptionSheet
          title={t('settings.theme.title')}
          options={themeOptions}
          value={preferences.theme}
          onChange={theme => updatePreferences({ theme })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'textScale' && (
        <OptionSheet
          title={t('settings.textSize.title')}
          options={textScaleOptions}
          value={preferences.textScale}
          onChange={textScale => updatePreferences({ textScale })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
