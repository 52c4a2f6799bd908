import type { Services } from '../../src/server/services';
import { TEST_LOGINS } from '../testLogins';
import { createApprovedBody, createMember, createSessionFor } from './accounts';

/** Writes the demo data through the real services, unless the database already has a body. */
export async function seedDemoData(services: Services): Promise<void> {
  if ((await services.accreditation.listReviewedBodies()).length > 0) return;

  const contact = TEST_LOGINS.find(login => login.role === 'body_admin')!;
  const admin = await createApprovedBody(
    services,
    {
      name: 'Miguelete Civil Defence',
      type: 'civil_defence',
      country: 'UY',
      region: 'Montevideo',
      contactEmail: contact.email,
      allowedDomains: ['civildefence.example'],
      justification: 'We coordinate flood response along the Arroyo Miguelete.',
    },
    contact.callSign,
  );
  for (const { email, role, callSign } of TEST_LOGINS) {
    if (role === 'responder')
      await createMember(services, admin, { email, role, displayName: callSign });
    if (role === 'platform_admin') await createSessionFor(services, email, callSign);
  }
}
