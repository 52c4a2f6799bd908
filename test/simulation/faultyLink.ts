import type { HttpRequest, HttpResponse } from '../../src/mobile/platform/http';
import { buildErrorResponse, rejectOnAbort } from '../fakes/memoryServer';
import type { World } from './world';

const NARROW_LINK_MAX_ITEMS = 2;
/** Longer than the request timeout, so that a delayed request can arrive after its retry. */
const MAX_DELAY_MS = 90_000;
const MAX_LATENCY_MS = 1500;

type Fault = (request: HttpRequest) => HttpResponse | Promise<HttpResponse>;

function dropConnection(): never {
  throw new Error('connection was lost');
}

/** The network between one device and the server. */
export function createFaultyLink({ clock, countOccurrence, oracle, random, server }: World) {
  const settings = {
    faultProbability: random.pickItem([0, 0.1, 0.3, 0.6]),
    isNarrow: random.drawBoolean(0.25),
  };
  const drawDelayMs = () => random.drawInteger(0, MAX_DELAY_MS);
  const listItems = (request: HttpRequest): { id: string }[] =>
    JSON.parse(request.body ?? '{}').items ?? [];

  const faults: Record<string, Fault> = {
    loseRequest: dropConnection,
    loseResponse: request => (server.handleRequest(request), dropConnection()),
    duplicateRequest(request) {
      clock.startTimer(() => server.handleRequest(request), drawDelayMs());
      return server.handleRequest(request);
    },
    delayRequest: request => clock.waitFor(drawDelayMs()).then(() => server.handleRequest(request)),
    delayResponse(request) {
      const response = server.handleRequest(request);
      return clock.waitFor(drawDelayMs()).then(() => response);
    },
    omitResult(request) {
      const response = server.handleRequest(request);
      const envelope = JSON.parse(response.body);
      envelope.data?.results?.pop();
      return { ...response, body: JSON.stringify(envelope) };
    },
    answerWithError(request) {
      const response = random.pickItem([
        { status: 200, body: '<html>Wi-Fi sign-in</html>' },
        { status: 403, body: '<html>Wi-Fi sign-in</html>' },
        buildErrorResponse('unavailable'),
        buildErrorResponse('rate_limited', { retryAfter: '20' }),
        buildErrorResponse('invalid_request'),
      ]);
      if (response.status === 400)
        listItems(request).forEach(item => oracle.refusedIds.add(item.id));
      return response;
    },
  };

  async function deliverRequest(request: HttpRequest) {
    if (random.drawBoolean(0.5)) await clock.waitFor(random.drawInteger(0, MAX_LATENCY_MS));
    if (settings.isNarrow && listItems(request).length > NARROW_LINK_MAX_ITEMS) dropConnection();
    // A server may return fewer changes than `limit`; this makes short logs span several pages.
    if (random.drawBoolean(0.3))
      request = { ...request, url: request.url.replace(/limit=\d+/, 'limit=2') };

    const respond = random.drawBoolean(settings.faultProbability)
      ? random.pickItem(Object.values(faults))
      : server.handleRequest;
    const response = await respond(request);
    const pulledCount = response.body.split('"serverUpdatedAt"').length - 1;
    if (settings.isNarrow && pulledCount > NARROW_LINK_MAX_ITEMS) dropConnection();
    if (random.drawBoolean(0.5)) await clock.waitFor(random.drawInteger(0, MAX_LATENCY_MS));
    if (response.body.includes('"receipt"')) countOccurrence('receipts');
    if (response.status === 409) countOccurrence('restoresDetected');
    if (request.signal.aborted) countOccurrence('abortedRequests');
    return response;
  }

  return {
    settings,
    sendRequest: (request: HttpRequest) => rejectOnAbort(request.signal, deliverRequest(request)),
  };
}
