import {expect, test} from '@playwright/test';

test.use({viewport: {width: 1000, height: 900}});

test('the controls beside the phone drive a dig', async ({page}) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/');
  await page.getByLabel('Offline').check();
  await page.getByRole('button', {name: 'Load sample data'}).click();
  await phone.getByRole('tab', {name: 'Dig'}).click();
  await phone.getByRole('button', {name: 'Start dig'}).click();

  await page.getByRole('button', {name: 'Cover', exact: true}).click();

  await expect(page.getByRole('log', {name: 'Buzzes'})).toHaveText(
    'Buzzes: long',
  );
});

test('the reset control gives a fresh install', async ({page}) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/');
  await page.getByLabel('Offline').check();
  await page.getByRole('button', {name: 'Load sample data'}).click();
  await phone.getByText(/^\d+ records$/).waitFor();

  await page.getByRole('button', {name: 'Reset to a fresh install'}).click();

  await expect(phone.getByText('Sweep your first shelf')).toBeVisible();
});
