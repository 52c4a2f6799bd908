import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Preferences } from '../services/preferences';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/** An update applies at once; a toast reports when it could not be stored. */
export function usePreferences(): [Preferences, (update: Partial<Preferences>) => void] {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { values, updatePreferences } = useRuntime().preferences;
  return [
    useStore(values),
    update =>
      void updatePreferences(update).catch(() => showToast(t('settings.notStored'), 'error')),
  ];
}
