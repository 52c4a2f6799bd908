import { iso1A2Code } from '@rapideditor/country-coder';
import {
  accreditationRequestSchema,
  BODY_STATUSES,
  bodyUpdateSchema,
  rejectionSchema,
} from '@reliefmark/domain';
import { type RequestHandler, Router } from 'express';
import * as z from 'zod';
import { parseJsonBody } from '../middleware/json.middleware';
import { limitRequestRate } from '../middleware/rateLimit.middleware';
import { getMemberSession, requireRole } from '../middleware/session.middleware';
import type { Services } from '../services';
import { getIdParameter, getQueryParameters, getRequestLanguage, sendData } from './http';

const listQuerySchema = z.object({ status: z.enum(BODY_STATUSES).optional() });

const submissionSchema = accreditationRequestSchema.extend({
  country: accreditationRequestSchema.shape.country.pipe(
    z
      .string()
      .refine(
        code => iso1A2Code(code) === code,
        'country must be an assigned ISO 3166-1 alpha-2 code',
      ),
  ),
});

/** Precedes the rate limit, so that an invalid submission does not count against it. */
const validateSubmission: RequestHandler = (request, _response, next) => {
  request.body = submissionSchema.parse(request.body);
  next();
};

export function createBodiesRouter({ accreditation, sessions }: Services): Router {
  const router = Router();
  const requirePlatformAdmin = requireRole(sessions, ['platform_admin']);
  const limitSubmissionRate = limitRequestRate({ limit: 20, windowMs: 3_600_000 });

  router.post(
    '/bodies',
    parseJsonBody(),
    validateSubmission,
    limitSubmissionRate,
    async (request, response) => {
      const body = await accreditation.submitRequest(request.body, getRequestLanguage(request));
      sendData(response, { body }, 201);
    },
  );

  router.patch(
    '/bodies/me',
    requireRole(sessions, ['body_admin']),
    parseJsonBody(),
    async (request, response) => {
      const { regionBounds } = bodyUpdateSchema.parse(request.body);
      sendData(response, {
        body: await accreditation.updateRegionBounds(getMemberSession(request), regionBounds),
      });
    },
  );

  router.get('/admin/bodies', requirePlatformAdmin, async (request, response) => {
    const { status } = listQuerySchema.parse(getQueryParameters(request));
    sendData(response, { bodies: await accreditation.listReviewedBodies(status) });
  });

  for (const decision of ['approve', 'suspend'] as const) {
    router.post(
      `/admin/bodies/:id/${decision}`,
      requirePlatformAdmin,
      async (request, response) => {
        sendData(response, {
          body: await accreditation.applyDecision(getIdParameter(request), decision),
        });
      },
    );
  }

  router.post(
    '/admin/bodies/:id/reject',
    requirePlatformAdmin,
    parseJsonBody(),
    async (request, response) => {
      const { reason } = rejectionSchema.parse(request.body);
      sendData(response, {
        body: await accreditation.applyDecision(getIdParameter(request), 'reject', reason),
      });
    },
  );

  return router;
}
