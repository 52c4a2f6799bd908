// Checks both phone projects as far as is possible without Xcode or the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { checkAndroidResources, checkGradlePaths } from './androidProject';
import { checkIosResources, checkXcodeProject } from './iosProject';
import { checkAutolinking, checkCodegen } from './nativeLibraries';
import { ROOT_DIRECTORY } from './project';
import { checkPlainHttpRefusal, checkReleaseBundle } from './releaseBundle';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/native-check');

/** Each check returns a summary or throws. */
const CHECKS: Record<string, () => string> = {
  'Gradle files': checkGradlePaths,
  'Android manifest and resources': checkAndroidResources,
  'iOS resources': checkIosResources,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  Codegen: () => checkCodegen(path.join(OUTPUT_DIRECTORY, 'codegen')),
  'Release bundle for a plain-HTTP server': () => checkPlainHttpRefusal(OUTPUT_DIRECTORY),
  'Android release bundle': () => checkReleaseBundle('android', OUTPUT_DIRECTORY),
  'iOS release bundle': () => checkReleaseBundle('ios', OUTPUT_DIRECTORY),
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    console.log(`ok    ${name}: ${runCheck()}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
