import type { Page } from '@playwright/test';
import type { TestServer, TestTeam } from '../../support/testServer';
import { expect, getButton, openTab } from './fixtures';

interface RequiredFields {
  type?: string;
  access?: string;
  occupancy?: string;
  severity?: number;
}

/** Fills the open event form. The values are the English labels. */
export async function fillRequiredFields(
  page: Page,
  {
    type = 'Flood',
    access = 'On foot only',
    occupancy = 'Residential',
    severity = 3,
  }: RequiredFields = {},
) {
  await page.getByRole('radio', { name: type, exact: true }).click();
  await page.getByRole('combobox', { name: 'Access conditions' }).selectOption({ label: access });
  await page.getByRole('combobox', { name: 'Occupancy type' }).selectOption({ label: occupancy });
  await getSeverityOption(page, severity).click();
}

export function getSeverityOption(page: Page, severity: number) {
  return page.getByRole('radio', { name: new RegExp(`^${severity} `) });
}

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Presses Save and waits until the form has closed. */
export async function saveEvent(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Opens Event Detail from the list row whose text includes `rowText`. */
export async function openEventDetail(page: Page, rowText = 'Pedro Trápani 4120') {
  await openTab(page, 'Events');
  await page.getByRole('button').filter({ hasText: rowText }).click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
}

/** Screens below the top one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Presses Save twice before the next render, and once more 80 ms later. */
export async function tapSaveRepeatedly(page: Page) {
  await expect(getButton(page, 'Save')).toBeEnabled();
  await getButton(page, 'Save').evaluate(async (button: HTMLElement) => {
    button.click();
    button.click();
    await new Promise(resolve => setTimeout(resolve, 80));
    button.click();
  });
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Waits until the server holds exactly one event of the team, and returns it. */
export async function waitForServerEvent(server: TestServer, team: TestTeam) {
  await expect.poll(() => server.listEvents(team.body.id)).toHaveLength(1);
  return (await server.listEvents(team.body.id))[0]!;
}
