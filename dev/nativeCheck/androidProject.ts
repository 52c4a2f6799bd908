import assert from 'node:assert/strict';
import path from 'node:path';
import { assertPathExists, listFiles, MOBILE_DIRECTORY, parseXmlFile, readText } from './project';

const ANDROID_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android');
const GRADLE_FILES = ['settings.gradle', 'build.gradle', 'app/build.gradle'];
const GRADLE_PATH_PATTERN = /\b(?:file|includeBuild)\(["']([^"']+)["']\)/g;
/** The `abc_` resources belong to AppCompat. */
const RESOURCE_REFERENCE_PATTERN = /[">]@(\w+\/(?!abc_)[\w.]+)/g;

export function checkGradlePaths(): string {
  let pathCount = 0;
  for (const file of GRADLE_FILES.map(name => path.join(ANDROID_DIRECTORY, name))) {
    for (const [, relativePath] of readText(file).matchAll(GRADLE_PATH_PATTERN)) {
      assertPathExists(path.resolve(path.dirname(file), relativePath!), file);
      pathCount += 1;
    }
  }
  assert(pathCount > 0, `no path was found in ${GRADLE_FILES.join(', ')}`);
  return `${pathCount} paths exist`;
}

/** Returns `type/name` for each resource that `file` defines. */
function listDefinedResources(file: string): string[] {
  const [type] = path.basename(path.dirname(file)).split('-');
  if (type !== 'values') return [`${type}/${path.parse(file).name}`];
  return [...parseXmlFile(file).getElementsByTagName('*')].map(
    element => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

export function checkAndroidResources(): string {
  const manifestFile = path.join(ANDROID_DIRECTORY, 'app/src/main/AndroidManifest.xml');
  const resourceFiles = listFiles(path.join(ANDROID_DIRECTORY, 'app/src/main/res'));
  const definedResources = new Set(resourceFiles.flatMap(listDefinedResources));
  const xmlFiles = [manifestFile, ...resourceFiles.filter(file => file.endsWith('.xml'))];
  for (const file of xmlFiles) {
    parseXmlFile(file);
    for (const [, resource] of readText(file).matchAll(RESOURCE_REFERENCE_PATTERN)) {
      assert(definedResources.has(resource!), `${file} names @${resource}, which is not defined`);
    }
  }
  return `${xmlFiles.length} XML files parse and their references resolve`;
}
