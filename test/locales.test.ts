import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { en } from '../src/mobile/locales/en';
import { es } from '../src/mobile/locales/es';
import { ptBR } from '../src/mobile/locales/pt-BR';
import mailEn from '../src/server/locales/en.json';
import mailEs from '../src/server/locales/es.json';
import mailPtBR from '../src/server/locales/pt-BR.json';

const PLURAL_SUFFIX = /_(zero|one|many|other)$/;
const SKIPPED_DIRECTORIES = ['android', 'dist', 'ios', 'node_modules'];

function flattenEntries(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the names of the variables in its text. */
function getVariablesByKey(tree: object) {
  const variablesByKey: Record<string, Set<string>> = {};
  for (const [key, text] of flattenEntries(tree)) {
    const variables = (variablesByKey[key.replace(PLURAL_SUFFIX, '')] ??= new Set());
    for (const [, name] of text.matchAll(/{{(\w+)/g)) variables.add(name);
  }
  return variablesByKey;
}

function readSource(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .map(entry => {
      const path = join(directory, entry.name);
      if (entry.isDirectory())
        return SKIPPED_DIRECTORIES.includes(entry.name) ? '' : readSource(path);
      return /(?<!\.test|\.jest)\.tsx?$/.test(entry.name) ? readFileSync(path, 'utf8') : '';
    })
    .join('\n');
}

describe.each([
  ['app', 'en', en, en],
  ['app', 'es', es, en],
  ['app', 'pt-BR', ptBR, en],
  ['mail', 'es', mailEs, mailEn],
  ['mail', 'pt-BR', mailPtBR, mailEn],
])('%s text in %s', (_catalog, language, tree, englishTree) => {
  test('has the keys and variables of the English text, and no empty value', () => {
    expect(getVariablesByKey(tree)).toEqual(getVariablesByKey(englishTree));
    expect(flattenEntries(tree).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has every plural form of the language', () => {
    const keys = flattenEntries(tree).map(([key]) => key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = keys
      .filter(key => /_(one|other)$/.test(key) && keys.includes(key.replace(PLURAL_SUFFIX, '_one')))
      .flatMap(key => pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)));
    expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
  });
});

// A key that the source uses and the English text lacks is a type error.

test('the app uses every key, as a literal or through a template', () => {
  const source = readSource(join(import.meta.dirname, '../src/mobile'));
  const templates = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template
          .replace(/\$\{[^}]*\}/g, '@')
          .replace(/[^\w@]/g, '\\$&')
          .replaceAll('@', '\\w+')}$`,
      ),
  );
  const unusedKeys = Object.keys(getVariablesByKey(en)).filter(
    key => !source.includes(`'${key}'`) && !templates.some(template => template.test(key)),
  );
  expect(unusedKeys).toEqual([]);
});

test('the server uses every mail template', () => {
  const source = readSource(join(import.meta.dirname, '../src/server'));
  expect(Object.keys(mailEn).filter(template => !source.includes(`'${template}'`))).toEqual([]);
});
