import type { Page } from '@playwright/test';
import { expect, getButton } from './fixtures';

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
