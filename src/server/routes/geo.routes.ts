import {
  coordinatesSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_GEOCODE_POINTS,
  MEMBER_ROLES,
} from '@reliefmark/domain';
import { Router } from 'express';
import * as z from 'zod';
import { parseJsonBody } from '../middleware/json.middleware';
import { requireRole } from '../middleware/session.middleware';
import type { Services } from '../services';
import { sendData } from './http';

const decimalSchema = z.string().trim().min(1).transform(Number);
const pointQuerySchema = z.object({
  lat: decimalSchema.pipe(latitudeSchema),
  lng: decimalSchema.pipe(longitudeSchema),
});
const batchSchema = z.object({ points: z.array(coordinatesSchema).max(MAX_GEOCODE_POINTS) });

export function createGeoRouter({ context: { gazetteer }, sessions }: Services): Router {
  const router = Router();
  const requireMember = requireRole(sessions, MEMBER_ROLES);

  router.get('/geo/reverse', requireMember, async (request, response) => {
    const [address] = await gazetteer.reverseGeocode([pointQuerySchema.parse(request.query)]);
    sendData(response, { address });
  });

  router.post('/geo/reverse', requireMember, parseJsonBody(), async (request, response) => {
    sendData(response, {
      addresses: await gazetteer.reverseGeocode(batchSchema.parse(request.body).points),
    });
  });

  return router;
}
