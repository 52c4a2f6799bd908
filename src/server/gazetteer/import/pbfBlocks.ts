import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { ImportError } from './importError';
import type { OsmTags } from './osmFeatures';
import { readBytes, type SourceFile } from './sourceFile';

// The parser library's own stream throws uncaught exceptions on truncated and uncompressed files,
// and cannot skip blocks. This module reads the framing, and the library decodes each block.

const LENGTH_PREFIX_BYTES = 4;
// The limits and field numbers of the format's fileformat.proto.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const HEADER_FIELDS = { type: 1, dataSize: 3 };
const BLOB_FIELDS = { raw: 1, zlibData: 3 };

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: OsmElement['type']; ref: number; role: string }[] }
);

export interface PbfBlock {
  position: number;
  length: number;
}

export async function isPbfFile(file: SourceFile): Promise<boolean> {
  return (await readBytes(file, LENGTH_PREFIX_BYTES, 11)).toString() === '\n\tOSMHeader';
}

function decodeAt<Result>(position: number, decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    throw new ImportError(
      `the block at byte ${position} is unreadable (${(error as Error).message})`,
    );
  }
}

function decodeBlobHeader(bytes: Buffer): { type: string; dataSize: number } {
  const header = new PbfReader(bytes).readFields(
    (field, result, reader) => {
      if (field === HEADER_FIELDS.type) result.type = reader.readString();
      if (field === HEADER_FIELDS.dataSize) result.dataSize = reader.readVarint();
    },
    { type: '', dataSize: 0 },
  );
  if (!header.type) throw new Error('header has no type');
  return header;
}

/** Locates the data blocks without decoding them, so a truncated file fails at once. */
export async function listPbfBlocks(file: SourceFile): Promise<PbfBlock[]> {
  let position = 0;
  /** Returns the start of the next `length` bytes, and moves past them. */
  function consumeBytes(length: number, maxLength = length): number {
    if (length > maxLength || position + length > file.sizeBytes) {
      throw new ImportError(
        `the file is truncated or corrupt at byte ${position}; download it again`,
      );
    }
    position += length;
    return position - length;
  }

  const blocks: PbfBlock[] = [];
  while (position < file.sizeBytes) {
    const prefix = await readBytes(file, consumeBytes(LENGTH_PREFIX_BYTES), LENGTH_PREFIX_BYTES);
    const headerLength = prefix.readUInt32BE();
    const header = await readBytes(
      file,
      consumeBytes(headerLength, MAX_HEADER_BYTES),
      headerLength,
    );
    const { type, dataSize } = decodeAt(position, () => decodeBlobHeader(header));
    const block = { position: consumeBytes(dataSize, MAX_BLOB_BYTES), length: dataSize };
    if (type === 'OSMData') blocks.push(block);
  }
  return blocks;
}

export async function readPbfBlock(
  file: SourceFile,
  { position, length }: PbfBlock,
): Promise<OsmElement[]> {
  const bytes = await readBytes(file, position, length);
  return decodeAt(position, () => {
    const { data } = new PbfReader(bytes).readFields<{ data?: Buffer }>((field, blob, reader) => {
      if (field === BLOB_FIELDS.raw) blob.data = Buffer.from(reader.readBytes());
      if (field === BLOB_FIELDS.zlibData) {
        blob.data = inflateSync(reader.readBytes(), { maxOutputLength: MAX_BLOB_BYTES });
      }
    }, {});
    if (!data) throw new Error('compression must be zlib or none');
    return parse(data, { withTags: true }) as OsmElement[];
  });
}
