import { getEventReference } from '@reliefmark/domain';
import type { LocalEvent } from '../../database/events';
import { type ExportSource, mapBatches, roundCoordinate } from './exportSource';

/** Other programs read these names and values, so they are the same in every language. */
function serializeFeature(event: LocalEvent, authorName: string): string {
  return JSON.stringify({
    type: 'Feature',
    id: event.id,
    geometry: { type: 'Point', coordinates: [event.lng, event.lat].map(roundCoordinate) },
    properties: {
      reference: getEventReference(event.id),
      type: event.type,
      typeOther: event.type === 'other' ? event.typeOther : null,
      status: event.status,
      severity: event.severity,
      address: event.address,
      homelessCount: event.homelessCount,
      accessCondition: event.accessCondition,
      occupancyType: event.occupancyType,
      notes: event.notes,
      actionCount: event.actionCount,
      latestAction: event.latestAction?.text ?? null,
      latestActionAt: event.latestAction?.occurredAt ?? null,
      authorId: event.authorId,
      authorName,
      createdAt: event.createdAt,
      updatedAt: event.updatedAt,
      locationSource: event.locationSource,
      gpsAccuracyM: event.gpsAccuracyM,
    },
  });
}

/** An RFC 7946 FeatureCollection, with one point feature on each line. */
export async function buildGeoJson({ events, getMemberName }: ExportSource): Promise<string> {
  const batches = await mapBatches(events, batch =>
    batch.map(event => serializeFeature(event, getMemberName(event.authorId))).join(',\n'),
  );
  return `{"type":"FeatureCollection","features":[\n${batches.join(',\n')}\n]}\n`;
}
