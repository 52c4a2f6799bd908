import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.jest.{js,ts,tsx}'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'src/ imports nothing from dev/, test/ or bench/.',
};
const NODE_IMPORTS = { regex: '^node:', message: 'This code runs on Hermes.' };
const REACT_IMPORTS = {
  regex: '^(react|react-native|react-i18next|zustand)$',
  message: 'This layer runs without React.',
  allowTypeImports: true,
};
const NATIVE_MODULE_IMPORTS = {
  regex:
    '^(@notifee/|@rnmapbox/|@react-native-async-storage/|@react-native-community/|react-native-(?!gesture-handler|reanimated|safe-area-context|screens|svg|worklets))',
  message: 'Only platform/native/ imports a library that needs a native module.',
};

function forbidPackage(name) {
  return {
    regex: `^(@reliefmark/${name}|(\\.\\./)+${name}/)`,
    message: `This package must not import src/${name}.`,
  };
}

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, ...patterns] }] },
  };
}

/** From the top layer down. A layer imports only from those after it. */
const MOBILE_LAYERS = [
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'database',
  'platform',
];
const MOBILE_IMPORTS = [NODE_IMPORTS, forbidPackage('server')];

const mobileLayerRules = MOBILE_LAYERS.flatMap((layer, index) => {
  const upperLayers = ['App', ...MOBILE_LAYERS.slice(0, index), 'platform/native'];
  const patterns = [
    ...MOBILE_IMPORTS,
    {
      regex: `^(\\.\\./)+(${upperLayers.join('|')})(/|$)`,
      message: `${layer}/ must not import ${upperLayers.join(', ')}.`,
    },
  ];
  const isReactFree = index >= MOBILE_LAYERS.indexOf('stores');
  return [
    restrictImports(
      [`src/mobile/${layer}/**`],
      [...patterns, NATIVE_MODULE_IMPORTS, ...(isReactFree ? [REACT_IMPORTS] : [])],
    ),
    ...(layer === 'platform' ? [restrictImports(['src/mobile/platform/native/**'], patterns)] : []),
  ];
});

const HERMES_MESSAGE = 'Hermes does not implement it.';

export default defineConfig(
  globalIgnores(['**/dist/', '.cache/', 'test-results/', 'src/mobile/{android,ios}/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['src/mobile/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  restrictImports(
    ['src/domain/**'],
    [
      NODE_IMPORTS,
      { ...REACT_IMPORTS, allowTypeImports: false },
      forbidPackage('server'),
      forbidPackage('mobile'),
    ],
  ),
  restrictImports(['src/server/**'], [forbidPackage('mobile')]),
  restrictImports(
    ['src/server/**'],
    [
      forbidPackage('mobile'),
      { regex: '^(drizzle-orm|mysql2)', message: 'Only models/ holds SQL.' },
    ],
    ['src/server/models/**'],
  ),
  restrictImports(['src/mobile/**'], [...MOBILE_IMPORTS, NATIVE_MODULE_IMPORTS]),
  mobileLayerRules,
  {
    files: ['src/{domain,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'Buffer',
          'crypto',
          'document',
          'localStorage',
          'structuredClone',
          'TextDecoder',
          'window',
        ].map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({ property })),
          ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
          ...['any', 'timeout'].map(property => ({ object: 'AbortSignal', property })),
          ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
            object: 'Intl',
            property,
          })),
        ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'src/ has no browser branch; hand a stand-in in from dev/.',
        },
      ],
    },
  },
);
