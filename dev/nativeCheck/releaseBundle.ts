import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import {
  MOBILE_DIRECTORY,
  MODULES_DIRECTORY,
  type PhonePlatform,
  readText,
  ROOT_DIRECTORY,
  runReactNativeScript,
} from './project';

const SERVER_URL = 'https://release-check.example';
const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const TOOLING_MODULE_PATTERN = /^(dev|test|bench|src\/server)\/|^src\/.*\.(test|jest)\./;
const DEV_VALUES = ['@civildefence.example', '@reliefmark.example', 'localhost:3000'];

function buildBundle(platform: PhonePlatform, bundleFile: string, serverUrl: string): void {
  runReactNativeScript(
    'cli.js',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      // Gradle and Xcode also leave minification to Hermes.
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${bundleFile}`,
      `--sourcemap-output=${bundleFile}.map`,
      `--assets-dest=${bundleFile}.assets`,
    ],
    { RELIEFMARK_SERVER_URL: serverUrl, RELIEFMARK_MAPBOX_TOKEN: '' },
  );
}

export function checkPlainHttpRefusal(outputDirectory: string): string {
  assert.throws(
    () => buildBundle('android', path.join(outputDirectory, 'refused.js'), 'http://plain.example'),
    /RELIEFMARK_SERVER_URL must be an https/,
  );
  return 'refused';
}

export function checkReleaseBundle(platform: PhonePlatform, outputDirectory: string): string {
  const bundleFile = path.join(outputDirectory, `${platform}.js`);
  buildBundle(platform, bundleFile, SERVER_URL);

  const sources: string[] = JSON.parse(readText(`${bundleFile}.map`)).sources;
  const toolingModules = sources
    .map(source => path.relative(ROOT_DIRECTORY, path.resolve(MOBILE_DIRECTORY, source)))
    .filter(source => TOOLING_MODULE_PATTERN.test(source.replaceAll(path.sep, '/')));
  assert(toolingModules.length === 0, `${bundleFile} contains ${toolingModules.join(', ')}`);

  const code = readText(bundleFile);
  assert(code.includes(SERVER_URL), `${bundleFile} does not contain server URL ${SERVER_URL}`);
  for (const value of DEV_VALUES) assert(!code.includes(value), `${bundleFile} contains ${value}`);

  const bytecodeFile = path.join(outputDirectory, `${platform}.hbc`);
  execFileSync(
    path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc', HERMESC_PATHS[process.platform]!),
    ['-O', '-w', '-emit-binary', '-out', bytecodeFile, bundleFile],
  );
  const megabytes = (statSync(bytecodeFile).size / 1e6).toFixed(1);
  return `${sources.length} modules, ${megabytes} MB of Hermes bytecode`;
}
