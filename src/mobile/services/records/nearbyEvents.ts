import {
  type Coordinates,
  type EventRecord,
  getDistanceM,
  METRES_PER_DEGREE,
} from '@reliefmark/domain';

export const NEARBY_RADIUS_M = 30;

/** The unclosed events within `NEARBY_RADIUS_M` of `center`, nearest first. */
export function findNearbyEvents(
  events: Iterable<EventRecord | null>,
  center: Coordinates,
): EventRecord[] {
  const maxLatitudeDelta = NEARBY_RADIUS_M / METRES_PER_DEGREE;
  const matches: { event: EventRecord; distanceM: number }[] = [];
  for (const event of events) {
    // The latitude test spares nearly every event the trigonometry.
    if (!event || Math.abs(event.lat - center.lat) > maxLatitudeDelta) continue;
    const distanceM = getDistanceM(center, event);
    if (distanceM <= NEARBY_RADIUS_M && event.status !== 'closed')
      matches.push({ event, distanceM });
  }
  return matches
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(match => match.event);
}
