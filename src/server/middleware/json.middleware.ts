import { ApiError } from '@reliefmark/domain';
import express, { type RequestHandler } from 'express';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
const MAX_NESTING_DEPTH = 32;
const MAX_CONTAINER_COUNT = 100_000;

const [QUOTE, BACKSLASH, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] =
  Buffer.from('"\\{}[]');

/** Refuses, before `JSON.parse` allocates them, structures that no valid request has. */
function checkJsonStructure(bytes: Buffer): void {
  let depth = 0;
  let containerCount = 0;
  let isInString = false;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (isInString) index += byte === BACKSLASH ? 1 : 0;
    else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) depth -= 1;
    else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      if ((depth += 1) > MAX_NESTING_DEPTH) {
        throw new ApiError(
          'invalid_request',
          `JSON nesting depth must be at most ${MAX_NESTING_DEPTH}`,
        );
      }
      if ((containerCount += 1) > MAX_CONTAINER_COUNT) {
        throw new ApiError(
          'payload_too_large',
          `JSON must have at most ${MAX_CONTAINER_COUNT} objects and arrays`,
        );
      }
    }
  }
}

export function createBodySizeError(maxBytes: number): ApiError {
  return new ApiError('payload_too_large', `request body must be at most ${maxBytes} bytes`);
}

/** `maxBytes` applies after decompression. */
export function parseJsonBody(maxBytes = DEFAULT_MAX_BODY_BYTES): RequestHandler {
  const parseBody = express.json({
    limit: maxBytes,
    verify(_request, _response, bytes, charset) {
      // Another charset would hide the structure from the byte scan.
      if (charset !== 'utf-8') throw new ApiError('invalid_request', 'charset must be utf-8');
      checkJsonStructure(bytes);
    },
  });
  return (request, response, next) => {
    // The parser answers an oversized request only after receiving all of it.
    if (Number(request.get('content-length')) > maxBytes) throw createBodySizeError(maxBytes);
    if (request.is('json') === false) {
      throw new ApiError('invalid_request', 'Content-Type must be application/json');
    }
    parseBody(request, response, next);
  };
}
