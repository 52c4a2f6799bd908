import type { Page } from '@playwright/test';
import type { TestServer } from '../support/testServer';
import {
  expect,
  expectNoAxeViolations,
  getButton,
  pressDialogButton,
  test,
} from './support/fixtures';
import { submitEmail } from './support/signIn';

async function fillRequestForm(page: Page, name: string) {
  await getButton(page, /^Request accreditation/).click();
  await page.getByLabel('Organisation name').fill(name);
  await page.getByLabel('Organisation type').selectOption('Fire service');
  await getButton(page, /^Country/).click();
  await page.getByRole('searchbox').fill('brasil');
  await page.getByRole('radio', { name: 'Brazil' }).click();
  await page.getByLabel('Region').fill('São Paulo');
  await page.getByLabel('Contact email').fill('Desk@City.Example ');
  await page
    .getByLabel('Allowed email domains')
    .fill('@City.Example , https://www.brigade.example/about');
  await page.getByLabel('Justification').fill('Rescue on the hillsides in the rainy season.');
}

async function findBodies(server: TestServer, name: string) {
  const bodies = await server.services.accreditation.listReviewedBodies();
  return bodies.filter(body => body.name === name);
}

test('acceptance 1: a request from a fresh install is pending and shows "Awaiting review"', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await submitEmail(page, 'desk@serra.example');
  await expect(page.getByRole('alert')).toContainText('Not registered');
  await fillRequestForm(page, 'Serra Fire Brigade');
  await getButton(page, 'Send request').click();

  await expect(page.getByText('Awaiting review')).toBeVisible();
  expect(await findBodies(server, 'Serra Fire Brigade')).toMatchObject([
    {
      status: 'pending',
      type: 'fire_service',
      country: 'BR',
      region: 'São Paulo',
      contactEmail: 'desk@city.example',
      allowedDomains: ['city.example', 'brigade.example'],
      justification: 'Rescue on the hillsides in the rainy season.',
    },
  ]);
  await getButton(page, 'Back to sign-in').click();
  await expect(page.getByLabel('Work email')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('after a lost response the form keeps its values, and a repeat makes no second request', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await page.route(
    '**/bodies',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await fillRequestForm(page, 'Coastal Fire Brigade');
  await getButton(page, 'Send request').click();
  await expect(page.getByRole('alert')).toContainText('The server did not answer');
  expect(await findBodies(server, 'Coastal Fire Brigade')).toHaveLength(1);

  await getButton(page, 'Send request').click();
  await expect(page.getByText('Awaiting review')).toBeVisible();
  expect(await findBodies(server, 'Coastal Fire Brigade')).toHaveLength(1);
});

test('a field past its limit names the cause, and leaving the form asks first', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await fillRequestForm(page, 'Valley Fire Brigade');
  const domainsField = page.getByLabel('Allowed email domains');
  for (const [domains, expectedMessage] of [
    ['city.example gov.br', '“gov.br” is shared by many organisations'],
    ['city', '“city” is not a domain'],
    ['a.example b.example c.example d.example e.example f.example', 'Enter at most 5 domains'],
  ]) {
    await domainsField.fill(domains);
    await getButton(page, 'Send request').click();
    await expect(page.getByText(expectedMessage)).toBeVisible();
    await expect(domainsField).toBeFocused();
  }
  await domainsField.fill('city.example');
  await page.getByLabel('Justification').fill('🌊'.repeat(1001));
  await getButton(page, 'Send request').click();
  await expect(page.getByText('Use at most 1,000 characters.')).toBeVisible();
  await page.getByLabel('Justification').fill('🌊'.repeat(1000));
  await expect(page.getByRole('alert')).toHaveCount(0);

  await getButton(page, 'Close').click();
  await pressDialogButton(page, 'Keep editing');
  await expect(page.getByLabel('Organisation name')).toHaveValue('Valley Fire Brigade');
  await getButton(page, 'Close').click();
  await pressDialogButton(page, 'Discard');
  await expect(page.getByLabel('Work email')).toBeVisible();
  expect(await findBodies(server, 'Valley Fire Brigade')).toEqual([]);
});

for (const theme of ['light', 'dark'] as const) {
  test(`every field is required, with no axe violation in the ${theme} theme`, async ({
    openDevice,
  }) => {
    const page = await openDevice({ preferences: { theme } });
    await getButton(page, /^Request accreditation/).click();
    await getButton(page, 'Send request').click();
    await expect(page.getByText('Check the 7 marked fields.')).toBeVisible();
    await expectNoAxeViolations(page);
    await getButton(page, /^Country/).click();
    await expect(page.getByRole('radio', { name: 'Albania' })).toBeVisible();
    await expectNoAxeViolations(page);
    await pressDialogButton(page, 'Close');
    await getButton(page, 'Close').click();

    await fillRequestForm(page, 'Harbour Fire Brigade');
    await getButton(page, 'Send request').click();
    await expect(page.getByText('Awaiting review')).toBeVisible();
    await expectNoAxeViolations(page);
  });
}
