import {
  idSchema,
  type Language,
  resolveLanguage,
  type ResponseEnvelope,
} from '@reliefmark/domain';
import type { Request, Response } from 'express';

export function sendData<Data>(response: Response, data: Data, status = 200): void {
  response.status(status).json({ success: true, data } satisfies ResponseEnvelope<Data>);
}

/** The `:id` parameter. A malformed id becomes the empty string, which names no record. */
export function getIdParameter(request: Request): string {
  return idSchema.catch('').parse(request.params.id);
}

/** The best supported language in `Accept-Language`, else `fallback`. */
export function getRequestLanguage(request: Request, fallback: Language = 'en'): Language {
  return resolveLanguage([...request.acceptsLanguages(), fallback]);
}

/** The query parameters without the empty ones: `?since=&limit=` equals no query. */
export function getQueryParameters(request: Request): Record<string, unknown> {
  return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
}
