import type { GazetteerFeature } from '../feature';
import { createNodePositions } from './nodePositions';
import { createOsmFeatures, hasAddress, isNamedStreet, type OsmTags } from './osmFeatures';
import { listPbfBlocks, type OsmElement, type PbfBlock, readPbfBlock } from './pbfBlocks';
import type { SourceFile } from './sourceFile';

const PASS_COUNT = 4;

/** Address tags that relations give to their members, by member type and id. */
type InheritedTags = Record<OsmElement['type'], Map<number, OsmTags>>;

function collectInheritedTags(element: OsmElement, inheritedTags: InheritedTags): void {
  if (element.type !== 'relation' || !element.tags) return;
  const { tags, members } = element;
  const streetTags = tags.type === 'associatedStreet' && tags.name && { 'addr:street': tags.name };
  for (const { type, ref, role } of members) {
    const isOutline = (role === 'outer' || role === 'outline' || role === '') && hasAddress(tags);
    const memberTags = role === 'house' ? streetTags : isOutline && tags;
    if (!memberTags) continue;
    const previousTags = inheritedTags[type].get(ref);
    inheritedTags[type].set(ref, previousTags ? { ...previousTags, ...memberTags } : memberTags);
  }
}

/** The element's own and inherited tags, if they describe an address or a street. */
function getRelevantTags(
  { type, id, tags }: OsmElement,
  inheritedTags: InheritedTags,
): OsmTags | undefined {
  const inherited = inheritedTags[type].get(id);
  const allTags = inherited ? { ...inherited, ...tags } : tags;
  return allTags && (hasAddress(allTags) || isNamedStreet(allTags)) ? allTags : undefined;
}

/**
 * Reads the file in four passes, so that memory holds only the nodes that addresses and streets
 * use: relations, the node ids of relevant ways, nodes, and the ways again with their positions.
 */
export async function* readOsmPbf(file: SourceFile): AsyncGenerator<GazetteerFeature[]> {
  let completedPassCount = 0;
  async function* readPass(blocks: PbfBlock[]): AsyncGenerator<[OsmElement[], PbfBlock]> {
    for (const [index, block] of blocks.entries()) {
      yield [await readPbfBlock(file, block), block];
      file.reportProgress((completedPassCount + (index + 1) / blocks.length) / PASS_COUNT);
    }
    completedPassCount += 1;
  }

  const inheritedTags: InheritedTags = { node: new Map(), way: new Map(), relation: new Map() };
  const nodeBlocks: PbfBlock[] = [];
  const wayBlocks: PbfBlock[] = [];
  for await (const [elements, block] of readPass(await listPbfBlocks(file))) {
    if (elements.some(element => element.type === 'node')) nodeBlocks.push(block);
    if (elements.some(element => element.type === 'way')) wayBlocks.push(block);
    for (const element of elements) collectInheritedTags(element, inheritedTags);
  }

  const nodeIdBatches: Float64Array[] = [];
  for await (const [elements] of readPass(wayBlocks)) {
    const nodeIds = elements.flatMap(element =>
      element.type === 'way' && getRelevantTags(element, inheritedTags) ? element.refs : [],
    );
    nodeIdBatches.push(new Float64Array(nodeIds));
  }
  const positions = createNodePositions(nodeIdBatches.splice(0));

  for await (const [elements] of readPass(nodeBlocks)) {
    yield elements.flatMap(element => {
      if (element.type !== 'node') return [];
      positions.setPosition(element.id, element.lat, element.lon);
      const tags = getRelevantTags(element, inheritedTags);
      return tags ? createOsmFeatures(tags, [{ lat: element.lat, lng: element.lon }]) : [];
    });
  }

  for await (const [elements] of readPass(wayBlocks)) {
    yield elements.flatMap(element => {
      if (element.type !== 'way') return [];
      const tags = getRelevantTags(element, inheritedTags);
      return tags ? createOsmFeatures(tags, element.refs.map(positions.getPosition)) : [];
    });
  }
}
