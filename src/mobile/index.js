/* global __APP_CONFIG__ -- babel.config.js replaces it with the builder's settings. */
import './platform/native/polyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './platform/native/nativeAdapters';
import { createRuntime } from './services/runtime';

const config = __APP_CONFIG__;
// Created outside React, because a background wake-up loads this module and mounts no component.
const runtime = createRuntime(createNativeAdapters(config), config);

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => Root);
