import assert from 'node:assert/strict';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { LANGUAGES } from '@reliefmark/domain';
import { parseOpenStep, parse as parsePlist } from 'plist';
import { assertPathExists, listFiles, MOBILE_DIRECTORY, parseXmlFile, readText } from './project';

const IOS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios');
const APP_DIRECTORY = path.join(IOS_DIRECTORY, 'Reliefmark');
const PROJECT_FILE = path.join(IOS_DIRECTORY, 'Reliefmark.xcodeproj/project.pbxproj');
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: string[];
  children?: string[];
  buildSettings?: Record<string, string | undefined>;
}

function parsePlistFile(file: string): Record<string, unknown> {
  parseXmlFile(file);
  return parsePlist(readText(file)) as Record<string, unknown>;
}

function assertUsageTextsTranslated(): void {
  const info = parsePlistFile(path.join(APP_DIRECTORY, 'Info.plist'));
  assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);
  for (const language of LANGUAGES) {
    const file = path.join(APP_DIRECTORY, `${language}.lproj/InfoPlist.strings`);
    const texts = parseOpenStep(`{${readText(file)}}`) as Record<string, string>;
    for (const key of Object.keys(info).filter(name => name.endsWith('UsageDescription'))) {
      assert(info[key] && texts[key], `${key} is empty in Info.plist or in ${file}`);
    }
  }
}

export function checkIosResources(): string {
  const files = listFiles(APP_DIRECTORY);
  const plistFiles = files.filter(file => /\.(plist|entitlements|xcprivacy)$/.test(file));
  plistFiles.forEach(parsePlistFile);
  files.filter(file => file.endsWith('.storyboard')).forEach(parseXmlFile);
  for (const file of files.filter(name => name.endsWith('Contents.json'))) {
    for (const { filename } of JSON.parse(readText(file)).images ?? []) {
      assertPathExists(path.join(path.dirname(file), filename), file);
    }
  }
  assertUsageTextsTranslated();
  return `${plistFiles.length} property lists, the launch screen and the asset catalogue parse`;
}

export function checkXcodeProject(): string {
  const source = readText(PROJECT_FILE);
  const objects = parseXcodeProject(source).objects as unknown as Record<string, XcodeObject>;
  for (const [id] of source.matchAll(OBJECT_ID_PATTERN)) {
    assert(id in objects, `${PROJECT_FILE} names object ${id}, which is not defined`);
  }

  const namedPaths = Object.values(objects).flatMap(object => [
    object.isa === 'PBXFileReference' && object.sourceTree === '<group>' ? object.path : undefined,
    object.buildSettings?.INFOPLIST_FILE,
    object.buildSettings?.CODE_SIGN_ENTITLEMENTS,
  ]);
  for (const namedPath of namedPaths) {
    // `pod install` writes the target support files.
    if (!namedPath || namedPath.startsWith('Target Support Files/')) continue;
    assertPathExists(path.join(IOS_DIRECTORY, namedPath), PROJECT_FILE);
  }

  const builtFiles = Object.values(objects)
    .flatMap(buildPhase => buildPhase.files ?? [])
    .map(id => objects[id]!.fileRef!)
    .flatMap(id => objects[id]!.children ?? [id])
    .map(id => path.join(IOS_DIRECTORY, objects[id]!.path!));
  for (const file of listFiles(APP_DIRECTORY)) {
    if (!/\.(swift|storyboard|strings|xcprivacy)$/.test(file)) continue;
    assert(builtFiles.includes(file), `${file} is in no build phase of ${PROJECT_FILE}`);
  }
  return `${Object.keys(objects).length} objects parse and their references resolve`;
}
