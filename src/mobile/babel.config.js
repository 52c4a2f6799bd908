const { readBuildSettings } = require('./build.config');

module.exports = api => {
  const { app } = readBuildSettings({ isRelease: !api.env(['development', 'test']) });
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as name`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
    overrides: [{ test: './index.js', plugins: [['transform-define', { __APP_CONFIG__: app }]] }],
  };
};
