import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/**
 * Keeps an error's type, codes, row identity and stack frames. The message is dropped because
 * SQL and SMTP errors quote query parameters and recipient addresses.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, responseCode, rowIdentity } = error as Error & Record<string, unknown>;
  return {
    type: error.constructor.name,
    code,
    responseCode,
    rowIdentity,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+$/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines. Pass an error under the key `error`. */
export function createLogger(destination?: DestinationStream, level = 'info'): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { error: serializeError } },
    destination,
  );
}
