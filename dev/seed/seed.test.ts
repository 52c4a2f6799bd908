import { BODY_STATUSES, EVENT_STATUSES, getDistanceM } from '@reliefmark/domain';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/support/testServer';
import { DEMO_TOWN_CENTER } from '../demoTown/center';
import { createSessionFor, type SeededMember } from './accounts';
import { MAIN_BODY } from './bodies';
import { seedDemoData } from './seed';

const server = await startTestServer();
const { services } = server;
let admin: SeededMember;
afterAll(() => server.stop());

// The first run stops between approving and suspending a body, so the second repeats every step.
beforeAll(async () => {
  const { applyDecision } = services.accreditation;
  const spy = vi
    .spyOn(services.accreditation, 'applyDecision')
    .mockImplementation((id, decision) =>
      decision === 'suspend'
        ? Promise.reject(new Error('interrupted'))
        : applyDecision(id, decision),
    );
  await expect(seedDemoData(services)).rejects.toThrow('interrupted');
  spy.mockRestore();
  await seedDemoData(services);
  admin = await createSessionFor(services, MAIN_BODY.contactEmail);
});

test('the flood is recorded once, at house addresses clear of the device', async () => {
  const events = await server.listEvents(admin.body.id);
  expect(events).toHaveLength(72);
  expect(events.filter(event => event.geocodedAddress?.precision === 'house')).toHaveLength(71);
  expect(new Set(events.map(event => event.status))).toEqual(new Set(EVENT_STATUSES));
  expect(new Set(events.map(event => event.authorId)).size).toBe(3);
  expect(events.filter(event => getDistanceM(event, DEMO_TOWN_CENTER) < 60)).toEqual([]);
});

test('the team has a deactivated member and one who never signed in', async () => {
  const members = await services.team.listMembers(admin);
  expect(members.filter(member => !member.active)).toMatchObject([{ displayName: 'Boat team 1' }]);
  expect(members.filter(member => !member.lastContactAt)).toMatchObject([
    { displayName: 'logistics' },
  ]);
});

test('the reviewer sees every status and every warning', async () => {
  const bodies = await services.accreditation.listReviewedBodies();
  expect(new Set(bodies.map(body => body.status))).toEqual(new Set(BODY_STATUSES));
  expect(new Set(bodies.flatMap(body => body.warnings.map(warning => warning.code))).size).toBe(3);
});

test('a later start keeps what the user changed', async () => {
  await services.team.updateProfile(admin, { displayName: 'Night desk' });
  await seedDemoData(services);
  expect((await createSessionFor(services, MAIN_BODY.contactEmail)).user.displayName).toBe(
    'Night desk',
  );
});
