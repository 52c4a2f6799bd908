import type { AccreditationRequest, BodyStatus } from '@reliefmark/domain';
import type { Services } from '../../src/server/services';
import { TEST_LOGINS } from '../testLogins';

export interface DemoBody extends AccreditationRequest {
  status: BodyStatus;
  rejectReason?: string;
}

export const MAIN_BODY: DemoBody = {
  status: 'approved',
  name: 'Miguelete Civil Defence',
  type: 'civil_defence',
  country: 'UY',
  region: 'Montevideo',
  contactEmail: TEST_LOGINS.find(login => login.role === 'body_admin')!.email,
  allowedDomains: ['civildefence.example'],
  justification: 'We coordinate flood response along the Arroyo Miguelete.',
};

export const OTHER_BODIES: DemoBody[] = [
  {
    status: 'suspended',
    name: 'Río Yí Emergency Committee',
    type: 'municipality',
    country: 'UY',
    region: 'Durazno',
    contactEmail: 'coordination@rioyi.example',
    allowedDomains: ['rioyi.example'],
    justification: 'We run evacuations and shelters when the Río Yí floods.',
  },
  {
    status: 'rejected',
    rejectReason:
      'Accreditation is for organisations that respond to emergencies, not for commercial damage surveys.',
    name: 'Costa Este Loss Surveys',
    type: 'other',
    country: 'UY',
    region: 'Maldonado',
    contactEmail: 'office@costaeste.example',
    allowedDomains: ['costaeste.example'],
    justification: 'We assess storm damage to holiday homes for insurers.',
  },
  {
    status: 'pending',
    name: 'Prado Neighbourhood Volunteers',
    type: 'ngo',
    country: 'UY',
    region: 'Montevideo',
    contactEmail: 'volunteers@prado.example',
    allowedDomains: ['prado.example', 'gmail.com'],
    justification:
      'Forty volunteers who check on older neighbours during floods. Most of us use personal email.',
  },
  {
    status: 'pending',
    name: 'Canelones River Rescue',
    type: 'civil_defence',
    country: 'UY',
    region: 'Canelones',
    contactEmail: 'operations@riverrescue.example',
    allowedDomains: ['canelones.civildefence.example'],
    justification:
      'Three boat crews on the Río Santa Lucía. We often work beside the Miguelete teams.',
  },
  {
    status: 'pending',
    name: 'Bombeiros Voluntários do Vale',
    type: 'fire_service',
    country: 'BR',
    region: 'Rio Grande do Sul',
    contactEmail: 'comando@bombeirosdovale.example',
    allowedDomains: ['bombeirosdovale.example'],
    justification:
      'A volunteer fire brigade of 60 that covers floods and landslides in four riverside towns.',
  },
];

/** Submits the request if it is absent, and applies the decisions that its status still lacks. */
export async function ensureBody(
  { accreditation }: Services,
  { status, rejectReason, ...request }: DemoBody,
): Promise<void> {
  const bodies = await accreditation.listReviewedBodies();
  const body =
    bodies.find(({ contactEmail }) => contactEmail === request.contactEmail) ??
    (await accreditation.submitRequest(request, 'en'));
  if (body.status === status) return;
  if (body.status === 'pending') {
    await accreditation.applyDecision(
      body.id,
      status === 'rejected' ? 'reject' : 'approve',
      rejectReason,
    );
  }
  if (status === 'suspended') await accreditation.applyDecision(body.id, 'suspend');
}
