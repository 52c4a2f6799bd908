import type { FileHandle } from 'node:fs/promises';

export interface SourceFile {
  handle: FileHandle;
  sizeBytes: number;
  /** `fraction` rises from 0 to 1 as the file is read. */
  reportProgress(fraction: number): void;
}

/** Reads `length` bytes at `position`, or fewer at the end of the file. */
export async function readBytes(
  file: SourceFile,
  position: number,
  length: number,
): Promise<Buffer> {
  const { buffer, bytesRead } = await file.handle.read(Buffer.alloc(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}
