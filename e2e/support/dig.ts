import type {Locator} from '@playwright/test';
import type {CatalogRelease} from '../../recognition/release';
import {findSampleReleases, type Phone} from './phone';

export type ModeLabel = 'Cover' | 'Barcode' | 'Label' | 'Type';

/** Returns a pressing that has a barcode, and so has every kind of sample image. */
export function findBarcodedRelease(title: string): CatalogRelease {
  return findSampleReleases(title).find(
    release => release.barcodes.length > 0,
  ) as CatalogRelease;
}

export function getDigCard(phone: Phone): Locator {
  return phone.screen.getByTestId('dig-card');
}

export async function selectMode(phone: Phone, mode: ModeLabel): Promise<void> {
  await phone.screen.getByRole('radio', {name: mode}).click();
}

export async function startDig(
  phone: Phone,
  mode: ModeLabel = 'Cover',
): Promise<void> {
  await phone.selectTab('Dig');
  await phone.screen.getByRole('textbox').fill('Saturday fair');
  await phone.pressButton('Start dig');
  await selectMode(phone, mode);
}

async function typeName(
  phone: Phone,
  {artist, title}: CatalogRelease,
): Promise<void> {
  await phone.screen.getByRole('textbox').fill(`${artist} ${title}`);
  await phone.screen.getByText(title, {exact: true}).first().click();
}

/** Holds up a sample sleeve, or types its name, and waits for its card. */
export async function nameSleeve(
  phone: Phone,
  mode: ModeLabel,
  release: CatalogRelease,
): Promise<void> {
  const kinds = {Cover: 'cover', Barcode: 'barcode', Label: 'label'} as const;
  await (mode === 'Type'
    ? typeName(phone, release)
    : phone.showSample(kinds[mode], release));
  await getDigCard(phone).getByText(release.title, {exact: true}).waitFor();
}

/** Points the camera at a sleeve that is in no catalog. */
export async function showUnknownSleeve(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => window.preview.showUnknownSleeve());
}
