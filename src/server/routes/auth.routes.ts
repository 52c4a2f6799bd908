import { emailSchema, normalizeSignInCode } from '@reliefmark/domain';
import { Router } from 'express';
import * as z from 'zod';
import { parseJsonBody } from '../middleware/json.middleware';
import { getClientAddress, limitRequestRate } from '../middleware/rateLimit.middleware';
import { ALL_ROLES, getRequestSession, requireRole } from '../middleware/session.middleware';
import type { Services } from '../services';
import { assertionSchema } from './credentialSchemas';
import { getRequestLanguage, sendData } from './http';

const startSchema = z.object({ email: emailSchema, method: z.literal('code').optional() });
const codeSchema = z.object({
  email: emailSchema,
  code: z.string().max(64).overwrite(normalizeSignInCode),
});
const passkeySchema = z.object({ email: emailSchema, credential: assertionSchema });

export function createAuthRouter({ passkeys, sessions, signInCodes }: Services): Router {
  const router = Router();
  const requireSession = requireRole(sessions, ALL_ROLES);
  // Admits 150 phones behind one address with 20 requests each.
  const limitSignInRate = limitRequestRate({ limit: 3000, windowMs: 15 * 60_000 });

  router.post('/auth/start', limitSignInRate, parseJsonBody(), async (request, response) => {
    const { email, method } = startSchema.parse(request.body);
    const { user } = await sessions.findSignInAccount(email);
    const options = method === 'code' ? null : await passkeys.createSignInOptions(user);
    if (options) return sendData(response, { method: 'passkey', options });

    // Until the first sign-in the stored language is only the inviter's.
    const language = user.lastContactAt
      ? user.language
      : getRequestLanguage(request, user.language);
    await signInCodes.sendCode(user, getClientAddress(request), language);
    sendData(response, { method: 'code' });
  });

  router.post('/auth/code/verify', limitSignInRate, parseJsonBody(), async (request, response) => {
    const { email, code } = codeSchema.parse(request.body);
    const account = await sessions.findSignInAccount(email);
    await signInCodes.verifyCode(account.user, code);
    sendData(response, await sessions.createSession(account));
  });

  router.post(
    '/auth/passkey/verify',
    limitSignInRate,
    parseJsonBody(),
    async (request, response) => {
      const { email, credential } = passkeySchema.parse(request.body);
      const account = await sessions.findSignInAccount(email);
      await passkeys.verifyAssertion(account.user, credential);
      sendData(response, await sessions.createSession(account));
    },
  );

  router.post('/auth/refresh', requireSession, async (request, response) => {
    sendData(response, await sessions.refreshSession(getRequestSession(request)));
  });

  router.post('/auth/sign-out', requireSession, async (request, response) => {
    await sessions.endSession(getRequestSession(request));
    sendData(response, {});
  });

  return router;
}
