import { type Coordinates, MAX_GEOCODE_POINTS } from '@reliefmark/domain';
import { executeForValues, replaceRows, type SqlExecutor } from './statements';

export interface GeocodeRequest extends Coordinates {
  eventId: string;
}

export async function writeGeocodeRequest(
  executor: SqlExecutor,
  { eventId, lat, lng }: GeocodeRequest,
): Promise<void> {
  await replaceRows(
    executor,
    'geocode_requests',
    ['event_id', 'lat', 'lng'],
    [[eventId, lat, lng]],
  );
}

/** One batch of the requests whose event the server has. */
export function listGeocodeRequests(executor: SqlExecutor): Promise<GeocodeRequest[]> {
  // CROSS JOIN fixes the join order, so that the small table drives the query.
  return executor.execute(
    `SELECT request.event_id AS eventId, lat, lng
     FROM geocode_requests AS request CROSS JOIN changes ON changes.id = request.event_id
     WHERE changes.state = 'confirmed' LIMIT ${MAX_GEOCODE_POINTS}`,
  );
}

export async function deleteGeocodeRequests(
  executor: SqlExecutor,
  eventIds: string[],
): Promise<void> {
  await executeForValues(executor, 'DELETE FROM geocode_requests WHERE event_id IN (?)', eventIds);
}
