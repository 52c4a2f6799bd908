import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import {
  ApiError,
  MAX_PULL_LIMIT,
  MAX_PUSH_BYTES,
  MAX_PUSH_ITEMS,
  MEMBER_ROLES,
  timestampSchema,
} from '@reliefmark/domain';
import { Router } from 'express';
import * as z from 'zod';
import { parseJsonBody } from '../middleware/json.middleware';
import { getMemberSession, requireRole } from '../middleware/session.middleware';
import type { Services } from '../services';
import { getQueryParameters, sendData } from './http';

const checkpointSchema = z.string().max(64);

const pushSchema = z.object({
  // Not z.array(), which would copy an oversized array before its length is checked.
  items: z.custom<unknown[]>(Array.isArray, 'items must be an array'),
  cursor: z.object({ since: timestampSchema, checkpoint: checkpointSchema }).nullish(),
});

const pullQuerySchema = z
  .object({
    since: timestampSchema.optional(),
    checkpoint: checkpointSchema.optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PULL_LIMIT).default(MAX_PULL_LIMIT),
  })
  .refine(({ since, checkpoint }) => since !== undefined || checkpoint === undefined, {
    path: ['since'],
    error: 'since is required with checkpoint',
  });

const gunzipAsync = promisify(gunzip);

export function createSyncRouter({ pull, push, sessions }: Services): Router {
  const router = Router();
  const requireMember = requireRole(sessions, MEMBER_ROLES);

  router.post(
    '/sync/push',
    requireMember,
    parseJsonBody(MAX_PUSH_BYTES),
    async (request, response) => {
      const { items, cursor } = pushSchema.parse(request.body);
      if (items.length > MAX_PUSH_ITEMS) {
        throw new ApiError(
          'payload_too_large',
          `items must have at most ${MAX_PUSH_ITEMS} entries, received ${items.length}`,
        );
      }
      sendData(response, await push.pushChanges(getMemberSession(request), items, cursor));
    },
  );

  router.get('/sync/pull', requireMember, async (request, response) => {
    const query = pullQuerySchema.parse(getQueryParameters(request));
    const { bytes, isGzipped } = await pull.pullChanges(getMemberSession(request).body.id, query);
    response.type('json');
    if (!isGzipped) response.send(bytes);
    else if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(bytes);
    else response.send(await gunzipAsync(bytes));
  });

  return router;
}
