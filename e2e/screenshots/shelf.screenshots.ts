import sharp from 'sharp';
import {captureScreen} from '../support/captureScreen';
import {expect, findSampleReleases, test, type Phone} from '../support/phone';
import {
  chooseCsvFile,
  COLLECTION_CSV,
  getSearchBox,
  swipeLeft,
} from '../support/shelf';

const SPINE_PATH = 'spines/sample.jpg';
const SPINE_SVG = `<svg width="1200" height="80"><rect width="1200" height="80" fill="#E9DFC9"/>
<text x="40" y="54" font-size="38" font-family="sans-serif" font-weight="bold" xml:space="preserve">NICK DRAKE    PINK MOON    ILPS 9184</text></svg>`;

/** Makes the database busy, as a long sync would, until the page closes. */
function blockDatabase({page}: Phone) {
  return page.evaluate(() => {
    void window.preview.runtime.database.write(() => new Promise(() => {}));
  });
}

function executeSql({page}: Phone, sql: string, parameters: string[] = []) {
  return page.evaluate(
    statement =>
      window.preview.runtime.database.sqlReader.execute(
        statement.sql,
        statement.parameters,
      ),
    {sql, parameters},
  );
}

async function scrollToEnd({page}: Phone) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5000);
}

async function openSweptRecord(phone: Phone) {
  const {id} = await phone.addRecord(
    findSampleReleases('Pink Moon')[0],
    'owned',
  );
  const bytes = [...(await sharp(Buffer.from(SPINE_SVG)).jpeg().toBuffer())];
  await phone.page.evaluate(
    file =>
      window.preview.services.fileStore.writeFile(
        file.path,
        Uint8Array.from(file.bytes),
      ),
    {path: SPINE_PATH, bytes},
  );
  await executeSql(
    phone,
    "update records set spine_photo_path = ?, source = 'sweep', confidence = 0.97 where id = ?",
    [SPINE_PATH, id],
  );
  await phone.pressButton('Pink Moon, Nick Drake');
}

test('shelf', async ({phone, page}) => {
  await phone.launchApp({isOnline: false});
  await captureScreen(page, 'shelf-empty');
  await phone.loadSampleData();
  await captureScreen(page, 'shelf-grid');
  await phone.pressButton(/^Sort by/);
  await captureScreen(page, 'shelf-sort');
  await phone.pressSheetButton('Artist');
  await phone.pressButton('Show as a list');
  await swipeLeft(phone, phone.getButton(/ · \d{4}/).nth(1));
  await captureScreen(page, 'shelf-list');
  await phone.pressButton('Show as covers');
  await getSearchBox(phone).fill('no such record');
  await captureScreen(page, 'shelf-no-results');
  await executeSql(phone, 'alter table records rename to unavailable');
  await getSearchBox(phone).fill('no such');
  await captureScreen(page, 'shelf-error');
  await blockDatabase(phone);
  await page.evaluate(() => window.preview.openScreen('Shelf', {}));
  await captureScreen(page, 'shelf-loading');
});

test('wantlist', async ({phone, page}) => {
  await phone.launchApp({isOnline: false});
  await phone.selectTab('Wantlist');
  await captureScreen(page, 'wantlist-empty');
  await phone.loadSampleData();
  await swipeLeft(phone, phone.getButton(/ · \d{4}/).nth(2));
  await captureScreen(page, 'wantlist');
  await phone.pressButton('Add to wantlist');
  await captureScreen(page, 'wantlist-add');
  await phone.pressSheetButton('Cancel');
  await phone
    .getButton(/ · \d{4}/)
    .first()
    .click();
  await captureScreen(page, 'record-wanted-offline');
});

test('record detail', async ({phone, page}) => {
  await phone.launchApp();
  await openSweptRecord(phone);
  await captureScreen(page, 'record');
  await phone.pressButton('Enlarge the spine photo');
  await captureScreen(page, 'spine-photo');
  await phone.pressButton('Zoom in');
  await captureScreen(page, 'spine-photo-zoomed');
  await phone.pressButton('Close');
  await phone.pressButton('More actions');
  await captureScreen(page, 'record-actions');
  await phone.pressSheetButton('Cancel');
  await page.evaluate(() =>
    window.preview.openScreen('RecordDetail', {recordId: 'deleted'}),
  );
  await captureScreen(page, 'record-missing');
  await page.evaluate(() =>
    window.preview.openScreen('SpinePhoto', {relativePath: 'missing.jpg'}),
  );
  await captureScreen(page, 'spine-photo-missing');
});

test('edit record', async ({phone, page}) => {
  await phone.launchApp({isOnline: false});
  await phone.pressButton('Add one by hand');
  await captureScreen(page, 'edit-add');
  await phone.screen.getByLabel('Year').fill('19');
  await phone.pressButton('Add to shelf');
  await captureScreen(page, 'edit-invalid');
  await phone.pressButton('Close');
  await captureScreen(page, 'edit-discard');
  await phone.pressSheetButton('Discard');
  await openSweptRecord(phone);
  await phone.pressButton('Edit');
  await captureScreen(page, 'edit');
  await phone.screen.getByLabel('Title').fill('Bryter Layter');
  await phone.pressButton('Save');
  await captureScreen(page, 'edit-renamed');
});

test('import', async ({phone, page}) => {
  await phone.launchApp({isOnline: false});
  await phone.pressButton('Import from Discogs');
  await captureScreen(page, 'import');
  await chooseCsvFile(phone, 'Name,Phone');
  await captureScreen(page, 'import-rejected');
  await chooseCsvFile(
    phone,
    'Artist,Title,Date Added\nCan,Future Days,3/4/2021',
  );
  await captureScreen(page, 'import-date-order');
  await phone.pressButton(/^Day first/);
  await expect(phone.getButton('Import 1 record')).toBeVisible();
  await blockDatabase(phone);
  await phone.pressButton('Import 1 record');
  await captureScreen(page, 'import-progress');
});

test('imported records', async ({phone, page}) => {
  await phone.launchApp({isOnline: false});
  await phone.pressButton('Import from Discogs');
  await chooseCsvFile(phone, COLLECTION_CSV);
  await captureScreen(page, 'import-preview');
  await phone.pressButton('Import 4 records');
  await captureScreen(page, 'import-done');
  await phone.pressButton('Show my shelf');
  await captureScreen(page, 'shelf-long-names');
  await phone.pressButton(/^Lift Your Skinny/);
  await captureScreen(page, 'record-long-name');
  await phone.pressButton('Back');
  await phone.pressButton(/^For You/);
  await phone.screen.getByText('Details').waitFor();
  await scrollToEnd(phone);
  await captureScreen(page, 'record-details');
});
