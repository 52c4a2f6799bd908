import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  listFiles,
  MOBILE_DIRECTORY,
  MODULES_DIRECTORY,
  readText,
  runReactNativeScript,
} from './project';

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readText(path.join(directory, 'package.json')));
}

/** The app's dependencies that contain native code, recognised by their podspec. */
function listNativeLibraries(): string[] {
  return Object.keys(readManifest(MOBILE_DIRECTORY).dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(path.join(MODULES_DIRECTORY, name)).some(file => file.endsWith('.podspec')),
  );
}

export function checkAutolinking(): string {
  const { dependencies } = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const libraries = listNativeLibraries();
  for (const name of libraries) {
    const { android, ios } = dependencies[name]?.platforms ?? {};
    assert(android && ios, `${name} is not linked on ${android ? 'iOS' : 'Android'}`);
  }
  return `${libraries.length} libraries link on both platforms`;
}

export function checkCodegen(outputDirectory: string): string {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedFiles = listFiles(outputDirectory);
  for (const name of listNativeLibraries()) {
    const { codegenConfig } = readManifest(path.join(MODULES_DIRECTORY, name));
    if (!codegenConfig || codegenConfig.includesGeneratedCode) continue;
    assert(
      generatedFiles.some(file => file.includes(codegenConfig.name)),
      `codegen wrote no file for ${name}`,
    );
  }
  return `${generatedFiles.length} files generated`;
}
