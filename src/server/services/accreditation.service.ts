import { randomUUID } from 'node:crypto';
import {
  type AccreditationRequest,
  ApiError,
  type Body,
  type BodyStatus,
  type Bounds,
  type Language,
  type ReviewedBody,
  toTimestamp,
} from '@reliefmark/domain';
import {
  findBody,
  insertPendingBody,
  listBodies,
  type StoredBody,
  toBody,
  updateBody,
} from '../models/body.model';
import { findUserByEmail } from '../models/user.model';
import { changeMembership, type ServiceContext } from './context';
import { createBodyReviewer } from './reviewWarnings';
import type { MemberSession } from './session.service';
import { administerBody, insertMember } from './team.service';

const DECISIONS = {
  approve: { from: ['pending', 'suspended'], to: 'approved', template: 'bodyApproved' },
  reject: { from: ['pending'], to: 'rejected', template: 'bodyRejected' },
  suspend: { from: ['approved'], to: 'suspended', template: 'bodySuspended' },
} as const;

type ReviewDecision = keyof typeof DECISIONS;
type SubmittedBody = AccreditationRequest & Pick<Body, 'id' | 'status'>;

export interface AccreditationService {
  submitRequest(request: AccreditationRequest, language: Language): Promise<SubmittedBody>;
  listReviewedBodies(status?: BodyStatus): Promise<ReviewedBody[]>;
  applyDecision(bodyId: string, decision: ReviewDecision, reason?: string): Promise<ReviewedBody>;
  updateRegionBounds(session: MemberSession, regionBounds: Bounds): Promise<Body>;
}

export function createAccreditationService(context: ServiceContext): AccreditationService {
  const { config, storage, mail, gazetteer, getTime } = context;

  return {
    async submitRequest(request, language) {
      const body: StoredBody = {
        id: randomUUID(),
        ...request,
        regionBounds: gazetteer.resolveRegionBounds(request.country, request.region),
        contactLanguage: language,
        status: 'pending',
        rejectReason: null,
        createdAt: toTimestamp(getTime()),
        reviewedAt: null,
      };
      const platformAdmins = await Promise.all(
        config.platformAdminEmails.map(async email => ({
          email,
          language: (await findUserByEmail(storage, email, true))?.language ?? 'en',
        })),
      );
      const id = await storage.runTransaction(transaction => insertPendingBody(transaction, body));
      if (id === body.id) {
        const values = { bodyName: body.name };
        for (const { email, language } of platformAdmins) {
          mail.queueNotification({ to: email, language, template: 'requestReceived', values });
        }
      }
      return { id, ...request, status: 'pending' };
    },

    async listReviewedBodies(status) {
      const bodies = await listBodies(storage);
      return bodies
        .filter(body => !status || body.status === status)
        .map(createBodyReviewer(bodies));
    },

    async applyDecision(bodyId, decision, reason) {
      const { from, to, template } = DECISIONS[decision];
      const { body, previousStatus } = await changeMembership(
        context,
        bodyId,
        async transaction => {
          const previous = (await findBody(transaction, bodyId))!;
          if (!from.some(status => status === previous.status)) {
            throw new ApiError(
              'invalid_status_transition',
              `${decision} requires status ${from.join(' or ')}, found ${previous.status}`,
            );
          }
          const reviewed = {
            ...previous,
            status: to,
            rejectReason: reason ?? null,
            reviewedAt: toTimestamp(getTime()),
          };
          await updateBody(transaction, reviewed);
          if (previous.status === 'pending' && to === 'approved') {
            await insertMember(context, transaction, {
              bodyId: previous.id,
              email: previous.contactEmail,
              role: 'body_admin',
              language: previous.contactLanguage,
              invitedBy: null,
            });
          }
          return { body: reviewed, previousStatus: previous.status };
        },
      );
      mail.queueNotification({
        to: body.contactEmail,
        language: body.contactLanguage,
        template: previousStatus === 'suspended' ? 'bodyReinstated' : template,
        values: { bodyName: body.name, reason: reason ?? '' },
      });
      return createBodyReviewer(await listBodies(storage))(body);
    },

    updateRegionBounds: (session, regionBounds) =>
      administerBody(context, session, async transaction => {
        const body = { ...(await findBody(transaction, session.body.id))!, regionBounds };
        await updateBody(transaction, body);
        return toBody(body);
      }),
  };
}
