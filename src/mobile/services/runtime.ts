import type { i18n as I18n } from 'i18next';
import type { AppConfig } from '../config/appConfig';
import type { PlatformAdapters } from '../platform/adapters';
import { type ApiClient, type ApiClientDependencies, createApiClient } from './apiClient';
import { createI18n, resolveLocale } from './localization';
import {
  startWorkspaceNotifications,
  type WorkspaceNotifications,
} from './notifications/workspaceNotifications';
import { createPreferenceService, type PreferenceService } from './preferences';
import { reportLanguage } from './profile';
import { createSessionManager, type SessionManager } from './sessionManager';

/** The app without its user interface. The screens and the background task share one instance. */
export interface Runtime {
  adapters: PlatformAdapters;
  config: AppConfig;
  i18n: I18n;
  preferences: PreferenceService;
  /** Sends no token; for sign-in and accreditation requests. */
  publicApi: ApiClient;
  sessions: SessionManager;
}

export function createRuntime(adapters: PlatformAdapters, config: AppConfig): Runtime {
  const { appState, backgroundScheduler, clock, deviceInfo, http, settings } = adapters;
  const preferences = createPreferenceService(settings);
  const getLocale = (): string =>
    resolveLocale(preferences.values.getState().language, deviceInfo.getLanguageTags());
  const i18n = createI18n(getLocale());

  function applyLocale(): void {
    if (i18n.language !== getLocale()) void i18n.changeLanguage(getLocale());
  }
  preferences.values.subscribe(applyLocale);
  appState.subscribe(applyLocale);

  const client: ApiClientDependencies = {
    serverUrl: config.serverUrl,
    http,
    clock,
    getHeaders: () => ({ 'Accept-Language': i18n.language }),
  };
  const sessions = createSessionManager(adapters, client);
  let notifications: WorkspaceNotifications | null = null;

  function reportCurrentLanguage(): void {
    const state = sessions.state.getState();
    if ('session' in state && adapters.network.getState().isConnected)
      reportLanguage(state.session, i18n.language);
  }
  i18n.on('languageChanged', reportCurrentLanguage);

  sessions.state.subscribe(state => {
    reportCurrentLanguage();
    // An export holds the body's records. A failed deletion is repeated at the next start.
    if (state.phase === 'signed_out') adapters.fileSharer.deleteSharedFiles().catch(() => {});
    notifications?.stop();
    notifications =
      state.phase === 'member'
        ? startWorkspaceNotifications(state.workspace, { adapters, i18n, preferences })
        : null;
  });

  // Unreadable preferences leave the defaults in place.
  const startup = preferences
    .loadPreferences()
    .then(sessions.restoreSession, sessions.restoreSession);

  backgroundScheduler.registerTask(async () => {
    await startup;
    const state = sessions.state.getState();
    if (state.phase === 'member') await state.workspace.sync.requestCycle();
    await notifications?.waitUntilIdle();
  });

  return { adapters, config, i18n, preferences, publicApi: createApiClient(client), sessions };
}
