import { type Language, resolveLanguage } from '@reliefmark/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from '../locales/en';
import { es } from '../locales/es';
import { ptBR } from '../locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const DEFAULT_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es', 'pt-BR': 'pt-BR' };

/** The BCP 47 tag for text and formats: the device's own when it is a variant of the language. */
export function resolveLocale(
  preference: Language | 'system',
  deviceTags: readonly string[],
): string {
  const language = preference === 'system' ? resolveLanguage(deviceTags) : preference;
  return (
    deviceTags.find(tag => tag.split('-')[0] === language.slice(0, 2)) ?? DEFAULT_LOCALES[language]
  );
}

/** The instance's `language` is a full locale such as `es-MX`; resources match its primary subtag. */
export function createI18n(locale: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: en }, es: { translation: es }, pt: { translation: ptBR } },
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    // Output goes to Text elements and plain-text files, never to HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
