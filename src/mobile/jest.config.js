const path = require('node:path');

// Babel compiles these into index.js. They take precedence over the builder's .env file.
process.env.RELIEFMARK_SERVER_URL = 'https://relief.example';
process.env.RELIEFMARK_MAPBOX_TOKEN = 'pk.jest';

/** Packages that publish ES modules, Flow or TypeScript, beside those named after React Native. */
const UNCOMPILED_PACKAGES = [
  '@bacons',
  '@gorhom',
  '@notifee',
  '@react-navigation',
  '@rnmapbox',
  '@shopify',
  'jose',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    rootDir: path.resolve(__dirname, '../..'),
    roots: ['<rootDir>/src/mobile', '<rootDir>/test/native'],
    testRegex: '\\.jest\\.tsx?$',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/test/native/support/setup.ts'],
    clearMocks: true,
    transform: {
      '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config') }],
      '\\.mjs$': ['babel-jest', { configFile: require.resolve('./babel.config') }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!([^/]*react-native[^/]*|${UNCOMPILED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  // With an empty cache, the first test of a file also compiles the modules that it loads.
  testTimeout: 600_000,
};
