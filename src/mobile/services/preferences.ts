import { LANGUAGES } from '@reliefmark/domain';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SettingsStorage } from '../platform/adapters';

const PREFERENCES_KEY = 'preferences';

/** Minimum text scales. A larger system setting takes precedence. */
export const TEXT_SCALES = [1, 1.25, 1.5, 2] as const;

/** `system` follows the device. A stored value that is not valid falls back to the default. */
const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  textScale: z.literal(TEXT_SCALES).catch(1),
  hasSeenOfflineMapOffer: z.boolean().catch(false),
  hasRequestedNotificationPermission: z.boolean().catch(false),
  notifyNewEvents: z.boolean().catch(true),
  notifySevereOnly: z.boolean().catch(false),
  notifyOwnEventActivity: z.boolean().catch(true),
  notifySyncFailures: z.boolean().catch(true),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferenceService {
  values: StoreApi<Preferences>;
  loadPreferences(): Promise<void>;
  updatePreferences(update: Partial<Preferences>): Promise<void>;
}

export function createPreferenceService(settings: SettingsStorage): PreferenceService {
  const values = createStore<Preferences>(() => preferencesSchema.parse({}));
  return {
    values,
    async loadPreferences() {
      const json = await settings.getItem(PREFERENCES_KEY);
      if (json) values.setState(preferencesSchema.parse(JSON.parse(json)));
    },
    async updatePreferences(update) {
      values.setState(update);
      await settings.setItem(PREFERENCES_KEY, JSON.stringify(values.getState()));
    },
  };
}
