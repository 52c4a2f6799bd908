// Reads and validates the builder's settings (see .env.example). Babel and Metro import this
// module; Gradle and the Podfile run it and parse the JSON that it prints.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { version } = require('./package.json');

const ENV_FILE = path.join(__dirname, '.env');
const DEV_SERVER_URL = 'http://localhost:3000';

function readEnvironment() {
  const content = existsSync(ENV_FILE) ? new TextDecoder().decode(readFileSync(ENV_FILE)) : '';
  return { ...parseEnv(content), ...process.env };
}

function assertSetting(isValid, name, requirement) {
  if (!isValid) throw new Error(`RELIEFMARK_${name} ${requirement}. Set it in ${ENV_FILE}.`);
}

function parseServerUrl(value, isRelease) {
  const text = value ?? (isRelease ? '' : DEV_SERVER_URL);
  const url = URL.canParse(text) ? new URL(text) : null;
  assertSetting(
    url?.protocol === 'https:' || (url?.protocol === 'http:' && !isRelease),
    'SERVER_URL',
    `must be ${isRelease ? 'an https:// URL in a release build' : 'an http(s):// URL'}, received "${text}"`,
  );
  return url;
}

function readBuildSettings({ isRelease = false, environment = readEnvironment() } = {}) {
  const getSetting = name => environment[`RELIEFMARK_${name}`]?.trim() || null;

  function getSigningSetting(name) {
    assertSetting(getSetting(name), name, 'is required with RELIEFMARK_ANDROID_KEYSTORE_FILE');
    return getSetting(name);
  }

  const serverUrl = parseServerUrl(getSetting('SERVER_URL'), isRelease);
  const mapboxAccessToken = getSetting('MAPBOX_TOKEN');
  assertSetting(
    !mapboxAccessToken || mapboxAccessToken.startsWith('pk.'),
    'MAPBOX_TOKEN',
    'must be a public token (pk.…), because anyone can read it from the app',
  );
  const buildNumber = getSetting('BUILD_NUMBER') ?? '1';
  assertSetting(
    /^[1-9]\d*$/.test(buildNumber),
    'BUILD_NUMBER',
    `must be a positive integer, received "${buildNumber}"`,
  );
  const keystoreFile = getSetting('ANDROID_KEYSTORE_FILE');

  // Xcode exports its build settings to the bundling phase. They date from the last `pod install`.
  const xcodeDomain = environment.ASSOCIATED_PASSKEY_DOMAIN ?? serverUrl.hostname;
  if (xcodeDomain !== serverUrl.hostname) {
    throw new Error(
      `The Xcode project has passkey domain ${xcodeDomain}, expected ${serverUrl.hostname}. Run "bundle exec pod install" again.`,
    );
  }

  return {
    app: {
      serverUrl: `${serverUrl.origin}${serverUrl.pathname}`.replace(/\/+$/, ''),
      mapboxAccessToken,
    },
    android: {
      versionName: version,
      versionCode: Number(buildNumber),
      signing: keystoreFile && {
        storeFile: path.resolve(__dirname, keystoreFile),
        storePassword: getSigningSetting('ANDROID_KEYSTORE_PASSWORD'),
        keyAlias: getSigningSetting('ANDROID_KEY_ALIAS'),
        keyPassword: getSigningSetting('ANDROID_KEY_PASSWORD'),
      },
    },
    xcode: {
      ASSOCIATED_PASSKEY_DOMAIN: serverUrl.hostname,
      CURRENT_PROJECT_VERSION: buildNumber,
      DEVELOPMENT_TEAM: getSetting('IOS_TEAM_ID') ?? '',
      MARKETING_VERSION: version,
    },
  };
}

module.exports = { readBuildSettings };

// Prints only the sections named as arguments, because `pod install --verbose` logs the output.
if (require.main === module) {
  const settings = readBuildSettings();
  const sections = process.argv.slice(2).map(name => [name, settings[name]]);
  console.log(JSON.stringify(Object.fromEntries(sections)));
}
