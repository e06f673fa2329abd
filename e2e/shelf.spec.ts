import {readFile} from 'node:fs/promises';
import {
  chooseCsvFile,
  COLLECTION_CSV,
  getSearchBox,
  swipeLeft,
} from './support/shelf';
import {expect, findSampleReleases, test} from './support/phone';

const PINK_MOON_TILE = 'Pink Moon, Nick Drake';

test('a fresh install shows the empty shelf and sweeps without an account', async ({
  phone,
}) => {
  await phone.launchApp();
  await expect(
    phone.screen.getByText('Your shelf, in one sweep'),
  ).toBeVisible();

  await phone.pressButton('Sweep your first shelf');

  await expect(phone.getButton('Stop')).toBeVisible();
});

test(
  'offline, a record has placeholder art and a disabled preview',
  {tag: '@acceptance-08'},
  async ({phone}) => {
    await phone.launchApp({isOnline: false});
    await phone.addRecord(findSampleReleases('Pink Moon')[0], 'owned');

    await phone.pressButton(PINK_MOON_TILE);

    await expect(phone.getButton(/preview/i)).toBeDisabled();
    await expect(
      phone.screen.getByText(/Needs a connection/).first(),
    ).toBeVisible();
    await expect(phone.screen.getByTestId('placeholder-art')).toBeVisible();
    await expect(phone.screen.getByTestId('cover-art')).toHaveCount(0);
  },
);

test.describe('with the sample shelf', () => {
  test.beforeEach(async ({phone}) => {
    await phone.launchApp({isOnline: false});
    await phone.loadSampleData();
    await getSearchBox(phone).fill('drake moon');
    await expect(phone.screen.getByText(/^1 of \d+ records$/)).toBeVisible();
  });

  test('a deleted record is no longer found', async ({phone}) => {
    await phone.pressButton(PINK_MOON_TILE);
    await phone.pressButton('More actions');
    await phone.pressSheetButton('Delete');

    await getSearchBox(phone).fill('drake pink');

    await expect(phone.screen.getByText('Nothing found')).toBeVisible();
  });

  test('a record deleted by swiping returns on Undo', async ({phone}) => {
    await phone.pressButton('Show as a list');
    await swipeLeft(phone, phone.getButton(/Pink Moon/));
    await phone.screen.getByTestId('swipe-delete').click();
    await expect(phone.screen.getByText('Nothing found')).toBeVisible();

    await phone.pressButton('Undo');

    await expect(phone.getButton(/Pink Moon/)).toBeVisible();
  });

  test('a record changed to another album shows it', async ({phone}) => {
    await phone.pressButton(PINK_MOON_TILE);
    await phone.pressButton('Edit');
    await phone.pressButton('Change album');
    await phone.screen.getByRole('textbox').fill('portishead dummy');
    await phone.getButton(/Dummy/).first().click();

    await phone.pressButton('Save');

    await expect(
      phone.screen.getByRole('heading', {name: 'Dummy'}),
    ).toBeVisible();
  });
});

test('a record added by hand survives a restart', async ({phone}) => {
  await phone.launchApp({isOnline: false});
  await phone.pressButton('Add one by hand');
  await phone.screen.getByLabel('Artist').fill('The Cellar Tapes');
  await phone.screen.getByLabel('Title').fill('Test Pressing');
  await phone.pressButton('Add to shelf');
  await expect(phone.screen.getByText('1 record')).toBeVisible();

  await phone.launchApp({isOnline: false});

  await expect(
    phone.getButton('Test Pressing, The Cellar Tapes'),
  ).toBeVisible();
});

test('scrolling loads the shelf to its last record', async ({phone}) => {
  const rows = Array.from(
    {length: 150},
    (_, index) =>
      `Artist,Album ${index},2020-01-01 00:${String(index % 60).padStart(2, '0')}`,
  );
  await phone.launchApp({isOnline: false});
  await phone.pressButton('Import from Discogs');
  await chooseCsvFile(
    phone,
    ['Artist,Title,Date Added', ...rows, 'Artist,Oldest,2001-01-01'].join('\n'),
  );
  await phone.pressButton('Import 151 records');
  await phone.pressButton('Show my shelf');
  await phone
    .getButton(/^Album/)
    .first()
    .hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 10_000);
    await expect(phone.getButton('Oldest, Artist')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('an export imports on another phone', async ({phone, otherPhone}) => {
  await phone.launchApp({isOnline: false});
  await phone.pressButton('Import from Discogs');
  await chooseCsvFile(phone, COLLECTION_CSV);
  await phone.pressButton('Import 4 records');
  await phone.pressButton('Show my shelf');
  await phone.pressButton('Settings');
  const pendingDownload = phone.page.waitForEvent('download');
  await phone.pressButton(/Export.* shelf/);
  const exportedCsv = await readFile(
    await (await pendingDownload).path(),
    'utf8',
  );

  await otherPhone.launchApp({isOnline: false});
  await otherPhone.pressButton('Import from Discogs');
  await chooseCsvFile(otherPhone, exportedCsv);
  await otherPhone.pressButton('Import 4 records');
  await otherPhone.pressButton('Show my shelf');

  await expect(otherPhone.screen.getByText('4 records')).toBeVisible();
});
