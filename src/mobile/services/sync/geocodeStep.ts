import {
  eventFieldSchemas,
  hasSameCoordinates,
  type ReverseGeocodeResult,
} from '@reliefmark/domain';
import { findChanges } from '../../database/changes';
import { foldStoredChanges } from '../../database/events';
import {
  deleteGeocodeRequests,
  type GeocodeRequest,
  listGeocodeRequests,
} from '../../database/geocodeRequests';
import { type NewChange, queueChanges } from '../eventRecorder';
import { classifySyncError, isTransientFailure, type SyncContext } from './syncContext';

/** A failed lookup gives no addresses: each request is tried once. */
async function lookUpAddresses(
  { api }: SyncContext,
  requests: GeocodeRequest[],
  signal: AbortSignal,
): Promise<(ReverseGeocodeResult | null)[]> {
  try {
    const body = { points: requests.map(({ lat, lng }) => ({ lat, lng })) };
    const data = await api.sendRequest<{ addresses: (ReverseGeocodeResult | null)[] }>(
      'POST',
      '/geo/reverse',
      { body, signal },
    );
    return data.addresses ?? [];
  } catch (error) {
    const failure = classifySyncError(error);
    if (signal.aborted || !(isTransientFailure(failure) || failure === 'refused')) throw error;
    return [];
  }
}

/** Resolves one batch of stored geocode requests. Returns whether there was one. */
export async function runGeocodeStep(context: SyncContext, signal: AbortSignal): Promise<boolean> {
  const sentRequests = await context.database.read(listGeocodeRequests);
  if (sentRequests.length === 0) return false;
  const addresses = await lookUpAddresses(context, sentRequests, signal);
  const answerByEventId = new Map(
    sentRequests.map((request, index) => [
      request.eventId,
      { ...request, address: addresses[index] },
    ]),
  );

  await context.database.write(async transaction => {
    // A request whose pin moved during the lookup stays for the next batch.
    const answeredIds = (await listGeocodeRequests(transaction)).flatMap(request => {
      const answer = answerByEventId.get(request.eventId);
      return answer && hasSameCoordinates(answer, request) ? request.eventId : [];
    });
    await deleteGeocodeRequests(transaction, answeredIds);

    const folds = foldStoredChanges(await findChanges(transaction, 'event_id', answeredIds));
    const updates = folds.flatMap(({ event }): NewChange[] => {
      const { address, lat, lng } = answerByEventId.get(event.id)!;
      if (!address || event.deleted || event.address || !hasSameCoordinates(event, { lat, lng }))
        return [];
      const geocodedAddress = { text: address.text, precision: address.precision, lat, lng };
      // An invalid address would roll the transaction back in every later cycle.
      if (!eventFieldSchemas.geocodedAddress.safeParse(geocodedAddress).success) return [];
      return [
        {
          id: context.ids.createUuid(),
          entity: 'event',
          entityId: event.id,
          op: 'update',
          payload: { geocodedAddress },
        },
      ];
    });
    await queueChanges(transaction, context, updates);
  });
  return true;
}
