import { expect, type Page } from '@playwright/test';
import { DEMO_TOWN_CENTER } from '../../../dev/demoTown/center';
import { buildAction, buildCreate, buildUpdate } from '../../support/changeBuilders';
import type { TestServer, TestTeam } from '../../support/testServer';

/** A zone in which it is now about noon, so that no test depends on the time of day. */
export function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export function getPastTimestamp(ageHours: number) {
  return new Date(Date.now() - ageHours * 3_600_000).toISOString();
}

/** Five events, newest first: Atahona, Bolocua, Clemenceau, São João and Trápani. */
export async function seedEvents(server: TestServer, team: TestTeam) {
  const buildEvent = (
    ageHours: number,
    northKm: number,
    fields: Parameters<typeof buildCreate>[0],
  ) =>
    buildCreate(
      { ...fields, lat: DEMO_TOWN_CENTER.lat + northKm / 111.2 },
      getPastTimestamp(ageHours),
    );
  const creates = {
    atahona: buildEvent(1, 3, { address: 'Atahona 3955', severity: 2, homelessCount: 0 }),
    bolocua: buildEvent(3.5, 1, { address: 'Bolocua 17', type: 'fire', severity: 5 }),
    clemenceau: buildEvent(26, 0.3, { address: 'Clemenceau 862', severity: 4, homelessCount: 14 }),
    saoJoao: buildEvent(72, 2, {
      address: 'Rua São João, 12',
      notes: '- 3 famílias\nNeed insulin',
    }),
    trapani: buildEvent(480, 4, {
      address: 'Trápani 4120',
      type: 'storm',
      severity: 5,
      homelessCount: 9,
    }),
  };
  const { atahona, ...colleagueCreates } = creates;
  await server.pushChanges(team.responder, [atahona]);
  await server.pushChanges(team.colleague, [
    ...Object.values(colleagueCreates),
    buildAction(creates.clemenceau.id, 'Power cut off'),
    buildUpdate(creates.trapani.id, { status: 'closed' }),
  ]);
  return creates;
}

export function getEventRows(page: Page) {
  return page.getByRole('button').and(page.getByTestId('event-row'));
}

/** Compares from top to bottom, since recycled rows need not be in that order in the document. */
export async function expectEventRows(page: Page, expectedTexts: string[]) {
  await expect
    .poll(() =>
      getEventRows(page).evaluateAll(rows =>
        rows
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map(row => row.textContent.replace(/\s/g, ' ')),
      ),
    )
    .toEqual(expectedTexts.map(text => expect.stringContaining(text)));
}
