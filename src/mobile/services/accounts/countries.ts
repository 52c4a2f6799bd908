import { type Language, LANGUAGES, resolveLanguage } from '@reliefmark/domain';
import en from 'cldr-localenames-full/main/en/territories.json';
import es from 'cldr-localenames-full/main/es/territories.json';
import pt from 'cldr-localenames-full/main/pt/territories.json';
import { normalizeSearchText } from '../search/normalizeText';
import { createTextFilter } from './textFilter';

/** Hermes has no `Intl.DisplayNames`. CLDR's `pt` is Brazilian Portuguese. */
const TERRITORY_NAMES: Record<Language, Record<string, string>> = {
  en: en.main.en.localeDisplayNames.territories,
  es: es.main.es.localeDisplayNames.territories,
  'pt-BR': pt.main.pt.localeDisplayNames.territories,
};

/** Excludes CLDR's groupings, pseudo-locales and the codes that ISO 3166-1 only reserves. */
const COUNTRY_CODE_PATTERN = /^(?!AC|CP|CQ|DG|EA|EU|EZ|IC|QO|TA|UN|XA|XB|ZZ)[A-Z]{2}$/;

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

export function getCountryName(code: string, locale: string): string {
  return TERRITORY_NAMES[resolveLanguage([locale])][code] ?? code;
}

function getSearchText({ code, name }: Country): string {
  const aliases = LANGUAGES.flatMap(language =>
    [code, `${code}-alt-short`, `${code}-alt-variant`].map(key => TERRITORY_NAMES[language][key]),
  );
  return [name, code, ...aliases].join('\n');
}

/** Matches a name in any supported language. Names that start with the query come first. */
export function createCountrySearch(locale: string): (query: string) => Country[] {
  const countries = Object.keys(TERRITORY_NAMES.en)
    .filter(code => COUNTRY_CODE_PATTERN.test(code))
    .map(code => ({ code, name: getCountryName(code, locale) }));
  const filterCountries = createTextFilter(countries, getSearchText);
  return query => {
    const prefix = normalizeSearchText(query).trim();
    const matches = filterCountries(query);
    const prefixMatches = matches.filter(({ name }) =>
      normalizeSearchText(name).startsWith(prefix),
    );
    return [...new Set([...prefixMatches, ...matches])];
  };
}
