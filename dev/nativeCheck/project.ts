import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser, type Document, onWarningStopParsing } from '@xmldom/xmldom';

export type PhonePlatform = 'android' | 'ios';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/mobile');
export const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');

export function readText(file: string): string {
  return readFileSync(file, 'utf8');
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export function assertPathExists(target: string, referringFile: string): void {
  assert(existsSync(target), `${referringFile} names ${target}, which does not exist`);
}

export function parseXmlFile(file: string): Document {
  try {
    return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      readText(file),
      'text/xml',
    );
  } catch (cause) {
    throw new Error(`${file} is not well-formed XML: ${cause}`, { cause });
  }
}

/** Runs a script of the react-native package in src/mobile and returns its standard output. */
export function runReactNativeScript(
  script: string,
  scriptArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): string {
  return execFileSync(
    process.execPath,
    [path.join(MODULES_DIRECTORY, 'react-native', script), ...scriptArguments],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, ...environment },
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: 'pipe',
    },
  );
}
