import { Router } from 'express';
import * as z from 'zod';
import { parseJsonBody } from '../middleware/json.middleware';
import { ALL_ROLES, getRequestSession, requireRole } from '../middleware/session.middleware';
import type { Services } from '../services';
import { attestationSchema } from './credentialSchemas';
import { getIdParameter, sendData } from './http';

const registrationSchema = z.object({ credential: attestationSchema });

export function createPasskeysRouter({ passkeys, sessions }: Services): Router {
  const router = Router();
  const requireSession = requireRole(sessions, ALL_ROLES);

  router.post('/auth/passkey/options', requireSession, async (request, response) => {
    const { user } = getRequestSession(request);
    sendData(response, { options: await passkeys.createRegistrationOptions(user) });
  });

  router.post(
    '/auth/passkey/register',
    requireSession,
    parseJsonBody(),
    async (request, response) => {
      const { user } = getRequestSession(request);
      const { credential } = registrationSchema.parse(request.body);
      sendData(response, { passkey: await passkeys.registerPasskey(user, credential) });
    },
  );

  router.get('/auth/passkeys', requireSession, async (request, response) => {
    sendData(response, { passkeys: await passkeys.listPasskeys(getRequestSession(request).user) });
  });

  router.delete('/auth/passkeys/:id', requireSession, async (request, response) => {
    const { user } = getRequestSession(request);
    await passkeys.removePasskey(user, getIdParameter(request));
    sendData(response, { passkeys: await passkeys.listPasskeys(user) });
  });

  return router;
}
