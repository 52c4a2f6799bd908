import { idSchema, MEMBER_ROLES } from '@reliefmark/domain';
import { Router } from 'express';
import * as z from 'zod';
import { getMemberSession, requireRole } from '../middleware/session.middleware';
import type { Services } from '../services';
import { getIdParameter, getQueryParameters, sendData } from './http';

const MAX_PAGE_SIZE = 1000;

const listQuerySchema = z.object({
  cursor: idSchema.default(''),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

export function createEventsRouter({ pull, sessions }: Services): Router {
  const router = Router();
  const requireMember = requireRole(sessions, MEMBER_ROLES);

  router.get('/events', requireMember, async (request, response) => {
    const { cursor, limit } = listQuerySchema.parse(getQueryParameters(request));
    sendData(response, await pull.listEvents(getMemberSession(request).body.id, cursor, limit));
  });

  router.get('/events/:id', requireMember, async (request, response) => {
    sendData(
      response,
      await pull.getEvent(getMemberSession(request).body.id, getIdParameter(request)),
    );
  });

  return router;
}
