import { fileURLToPath } from 'node:url';

/** Returns the directory that is served at `/tiles`. */
export async function ensureDemoTiles(): Promise<string> {
  return fileURLToPath(new URL('../../.cache/demo-tiles', import.meta.url));
}
