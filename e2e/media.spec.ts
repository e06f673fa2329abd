import {openRecord} from './support/discogs';
import {expect, findSampleReleases, test, type Phone} from './support/phone';

const [MOON] = findSampleReleases('Pink Moon');

async function playPreview(phone: Phone): Promise<void> {
  const {id} = await phone.addRecord(MOON, 'owned');
  await openRecord(phone, id);
  await phone.pressButton('Play a preview of Pink Moon');
  await phone.getButton('Pause the preview of Pink Moon').waitFor();
}

test.beforeEach(({phone}) => phone.launchApp());

test('a preview plays beside its credit', async ({phone}) => {
  await playPreview(phone);

  const audio = phone.page.locator('audio');
  await expect
    .poll(() =>
      audio.evaluate((element: HTMLAudioElement) => element.currentTime),
    )
    .toBeGreaterThan(1);
  await expect(
    phone.screen.getByText('Provided courtesy of iTunes'),
  ).toBeVisible();
});

test('leaving the screen stops the preview', async ({phone}) => {
  await playPreview(phone);

  await phone.pressButton('Back');

  await expect(phone.page.locator('audio')).toHaveCount(0);
});

test('a shelf of 5,000 records requests art only near the visible rows', async ({
  phone,
}) => {
  const requestedIds: number[] = [];
  await phone.page.route('**/records/art', route => {
    const {releaseIds, isBackground} = route.request().postDataJSON();
    requestedIds.push(...(isBackground ? [] : releaseIds));
    const results = releaseIds.map((releaseId: number) => ({
      releaseId,
      artUrl: `/sample/covers/${MOON.releaseId}.jpg`,
    }));
    return route.fulfill({json: {results, retryAfterMs: 0}});
  });

  await phone.page.evaluate(async () => {
    const {database} = window.preview.runtime;
    await database.sqlReader.execute(`
      with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < 5000)
      insert into records (id, created_at, updated_at, release_id, master_id, artist, title, status, source,
        name_key, search_text, artist_sort_key, title_sort_key)
      select n, n, n, n, n, 'Artist', 'Album ' || n, 'owned', 'import', n, '', '', '' from numbers`);
  });
  await phone.addRecord(MOON, 'owned');

  await expect(phone.screen.getByText('5,001 records')).toBeVisible();
  await expect(phone.screen.getByTestId('cover-art').nth(3)).toBeAttached();
  expect(requestedIds.length).toBeLessThan(40);
});

test('the art of a wanted record joins the personal cover index', async ({
  phone,
}) => {
  await phone.addRecord(MOON, 'wanted');

  await expect
    .poll(() =>
      phone.page.evaluate(() =>
        window.preview.runtime.database.sqlReader.execute(
          "select release_id from personal_covers where origin = 'art'",
        ),
      ),
    )
    .toEqual([[MOON.releaseId]]);
});
