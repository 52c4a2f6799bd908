import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureDemoTiles } from '../../../dev/demoTown/tiles';
import { buildPreview } from '../../../dev/viteConfig';

/** Builds the preview once for all workers, unless `PREVIEW_DIRECTORY` names a build. */
export default async function setUpPreview() {
  await ensureDemoTiles();
  if (process.env.PREVIEW_DIRECTORY) return undefined;
  const outputDirectory = await mkdtemp(join(tmpdir(), 'reliefmark-preview-'));
  await buildPreview(outputDirectory);
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
