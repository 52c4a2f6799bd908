import { promisify } from 'node:util';
import { constants, crc32, deflateRawSync, gzip } from 'node:zlib';

const gzipAsync = promisify(gzip);

/** The start of a gzip stream, compressed once and completed with any suffix. */
export interface GzipPrefix {
  bytes: Buffer;
  inputChecksum: number;
  inputLength: number;
}

export async function compressPrefix(input: Buffer): Promise<GzipPrefix> {
  return {
    // A sync flush ends on a byte boundary and writes neither a final block nor a trailer.
    bytes: await gzipAsync(input, { finishFlush: constants.Z_SYNC_FLUSH }),
    inputChecksum: crc32(input),
    inputLength: input.length,
  };
}

/** Appends `suffix` as the final block, then the CRC-32 and ISIZE trailer of RFC 1952. */
export function completeGzip(prefix: GzipPrefix, suffix: Buffer): Buffer {
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(suffix, prefix.inputChecksum), 0);
  trailer.writeUInt32LE(prefix.inputLength + suffix.length, 4);
  return Buffer.concat([prefix.bytes, deflateRawSync(suffix), trailer]);
}
