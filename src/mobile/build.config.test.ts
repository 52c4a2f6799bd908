import path from 'node:path';
import { expect, test } from 'vitest';
import { readBuildSettings } from './build.config.js';

function readRelease(environment) {
  return readBuildSettings({
    isRelease: true,
    environment: { RELIEFMARK_SERVER_URL: 'https://relief.example', ...environment },
  });
}

test('a debug build needs no settings and reaches the dev server', () => {
  expect(readBuildSettings({ environment: {} })).toMatchObject({
    app: { serverUrl: 'http://localhost:3000', mapboxAccessToken: null },
    android: { versionCode: 1, signing: null },
  });
});

test('normalises the server address and takes the passkey domain from it', () => {
  expect(readRelease({ RELIEFMARK_SERVER_URL: ' HTTPS://Relief.Example:8443/ ' })).toMatchObject({
    app: { serverUrl: 'https://relief.example:8443' },
    xcode: { ASSOCIATED_PASSKEY_DOMAIN: 'relief.example' },
  });
});

test('keeps the signing secrets out of the settings that are bundled', () => {
  const settings = readRelease({
    RELIEFMARK_MAPBOX_TOKEN: 'pk.public',
    RELIEFMARK_ANDROID_KEYSTORE_FILE: 'upload.jks',
    RELIEFMARK_ANDROID_KEYSTORE_PASSWORD: 'store secret',
    RELIEFMARK_ANDROID_KEY_ALIAS: 'upload',
    RELIEFMARK_ANDROID_KEY_PASSWORD: 'key secret',
  });

  expect(settings.app).toEqual({
    serverUrl: 'https://relief.example',
    mapboxAccessToken: 'pk.public',
  });
  expect(settings.android.signing).toEqual({
    storeFile: path.join(import.meta.dirname, 'upload.jks'),
    storePassword: 'store secret',
    keyAlias: 'upload',
    keyPassword: 'key secret',
  });
});

test.each([
  ['RELIEFMARK_SERVER_URL', undefined, 'must be an https:// URL'],
  ['RELIEFMARK_SERVER_URL', 'http://relief.example', 'must be an https:// URL'],
  ['RELIEFMARK_SERVER_URL', 'relief.example', 'must be an https:// URL'],
  ['RELIEFMARK_MAPBOX_TOKEN', 'sk.secret', 'must be a public token'],
  ['RELIEFMARK_BUILD_NUMBER', '1.5', 'must be a positive integer'],
  ['RELIEFMARK_ANDROID_KEYSTORE_FILE', 'upload.jks', 'KEYSTORE_PASSWORD is required'],
  ['ASSOCIATED_PASSKEY_DOMAIN', 'localhost', 'pod install'],
])('a release build refuses %s=%s', (name, value, message) => {
  expect(() => readRelease({ [name]: value })).toThrow(message);
});
