import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmElement } from '../../src/server/gazetteer/import/pbfBlocks';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const GROUP_FIELD_BY_TYPE = { node: 2, way: 3, relation: 4 };
const MEMBER_TYPES = ['node', 'way', 'relation'];

function encodeMessage(writeFields: (writer: PbfWriter) => void) {
  const writer = new PbfWriter();
  writeFields(writer);
  return Buffer.from(writer.finish());
}

function encodeDeltas(values: number[]) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeElement(element: OsmElement, addString: (text: string) => number) {
  const tags = Object.entries(element.tags ?? {}).map(([key, value]) => [
    addString(key),
    addString(value!),
  ]);
  return encodeMessage(writer => {
    if (element.type === 'node') {
      writer.writePackedSVarint(1, [element.id]);
      writer.writePackedSVarint(8, [Math.round(element.lat * 1e7)]);
      writer.writePackedSVarint(9, [Math.round(element.lon * 1e7)]);
      writer.writePackedVarint(10, [...tags.flat(), 0]);
      return;
    }
    writer.writeVarintField(1, element.id);
    writer.writePackedVarint(
      2,
      tags.map(([key]) => key!),
    );
    writer.writePackedVarint(
      3,
      tags.map(([, value]) => value!),
    );
    if (element.type === 'way') {
      writer.writePackedSVarint(8, encodeDeltas(element.refs));
      return;
    }
    writer.writePackedVarint(
      8,
      element.members.map(member => addString(member.role)),
    );
    writer.writePackedSVarint(9, encodeDeltas(element.members.map(member => member.ref)));
    writer.writePackedVarint(
      10,
      element.members.map(member => MEMBER_TYPES.indexOf(member.type)),
    );
  });
}

function encodePrimitiveBlock(element: OsmElement) {
  const strings = [''];
  const encoded = encodeElement(element, text => strings.push(text) - 1);
  const stringTable = encodeMessage(writer =>
    strings.forEach(text => writer.writeStringField(1, text)),
  );
  const group = encodeMessage(writer =>
    writer.writeBytesField(GROUP_FIELD_BY_TYPE[element.type], encoded),
  );
  return encodeMessage(writer => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, group);
  });
}

function encodeFileBlock(type: string, data: Buffer, isCompressed: boolean) {
  const blob = encodeMessage(writer =>
    isCompressed ? writer.writeBytesField(3, deflateSync(data)) : writer.writeBytesField(1, data),
  );
  const header = encodeMessage(writer => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

/** An `.osm.pbf` file with one block for each element. */
export function encodeOsmPbf(elements: OsmElement[], { isCompressed = true } = {}) {
  const header = encodeMessage(writer => writer.writeStringField(4, 'OsmSchema-V0.6'));
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header, isCompressed),
    ...elements.map(element =>
      encodeFileBlock('OSMData', encodePrimitiveBlock(element), isCompressed),
    ),
  ]);
}
