import type { Bounds } from '@reliefmark/domain';
import { importFeatures } from '../../src/server/gazetteer/import/importFeatures';
import type { Services } from '../../src/server/services';
import { loadDemoTown } from '../demoTown/gazetteerFeatures';
import { TEST_LOGINS } from '../testLogins';
import { createSessionFor, type SeededMember } from './accounts';
import { ensureBody, MAIN_BODY, OTHER_BODIES } from './bodies';
import { seedFlood } from './flood';

/** The stream's basin: a portrait box inside the demo town, so that streets fill a phone. */
const DEMO_REGION_BOUNDS: Bounds = [-56.2164, -34.876, -56.1764, -34.826];

interface DemoMember {
  email: string;
  /** Absent for a member who has never signed in. */
  callSign?: string;
  isDeactivated?: boolean;
}

const OTHER_MEMBERS: DemoMember[] = [
  { email: 'pumps@civildefence.example', callSign: 'Pump crew 1' },
  { email: 'shelter@civildefence.example', callSign: 'Shelter lead' },
  { email: 'boat1@civildefence.example', callSign: 'Boat team 1', isDeactivated: true },
  { email: 'logistics@civildefence.example' },
];

/** Returns the member's session, unless the member is deactivated or has never signed in. */
async function ensureResponder(
  services: Services,
  admin: SeededMember,
  { email, callSign, isDeactivated }: DemoMember,
): Promise<SeededMember | undefined> {
  const { team } = services;
  const member =
    (await team.listMembers(admin)).find(candidate => candidate.email === email) ??
    (await team.inviteUser(admin, { email, role: 'responder' }));
  if (!callSign || !member.active) return undefined;
  const session = await createSessionFor(services, email, callSign);
  if (!isDeactivated) return session;
  await team.updateMember(admin, member.id, { active: false });
  return undefined;
}

/** True for an empty database, and for one whose seed was interrupted. */
async function needsSeed(services: Services): Promise<boolean> {
  // The last body is the seed's last write, so its presence marks completion.
  const earlierEmails = [MAIN_BODY, ...OTHER_BODIES.slice(0, -1)].map(body => body.contactEmail);
  const bodies = await services.accreditation.listReviewedBodies();
  return bodies.every(body => earlierEmails.includes(body.contactEmail));
}

/**
 * Writes the demo data through the real services. Every step is idempotent, so the next run
 * completes an interrupted one. A seeded database, or one with other data, is left as it is.
 */
export async function seedDemoData(services: Services): Promise<void> {
  if (!(await needsSeed(services))) return;

  const town = loadDemoTown();
  await importFeatures(services.context.storage.executor, [town.features]);

  await ensureBody(services, MAIN_BODY);
  const contact = TEST_LOGINS.find(login => login.email === MAIN_BODY.contactEmail)!;
  const admin = await createSessionFor(services, contact.email, contact.callSign);
  await services.accreditation.updateRegionBounds(admin, DEMO_REGION_BOUNDS);

  const responders: SeededMember[] = [];
  for (const login of TEST_LOGINS) {
    if (login.role === 'responder')
      responders.push((await ensureResponder(services, admin, login))!);
    if (login.role === 'platform_admin')
      await createSessionFor(services, login.email, login.callSign);
  }
  for (const member of OTHER_MEMBERS) await ensureResponder(services, admin, member);

  await seedFlood(services, town, admin, responders);
  for (const body of OTHER_BODIES) await ensureBody(services, body);
}
