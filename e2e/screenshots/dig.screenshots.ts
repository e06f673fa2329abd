import {captureScreen} from '../support/captureScreen';
import {
  findBarcodedRelease,
  getDigCard,
  nameSleeve,
  selectMode,
  showUnknownSleeve,
  startDig,
} from '../support/dig';
import {findSampleReleases, test} from '../support/phone';

test('Dig tab', async ({phone}) => {
  await phone.launchApp({isOnline: false});
  await phone.selectTab('Dig');
  await captureScreen(phone.page, 'dig-start');
  await phone.loadSampleData();
  await startDig(phone, 'Type');
  await nameSleeve(phone, 'Type', findBarcodedRelease('Kind Of Blue'));
  await phone.page.evaluate(() => window.preview.navigation.pressBack());
  await captureScreen(phone.page, 'dig-resume');
});

test('Dig by cover', async ({phone}) => {
  await phone.launchApp({isOnline: false});
  await phone.loadSampleData();
  await startDig(phone);
  await captureScreen(phone.page, 'dig-cover-waiting');
  await nameSleeve(phone, 'Cover', findBarcodedRelease('Kind Of Blue'));
  await captureScreen(phone.page, 'dig-owned');
  await nameSleeve(
    phone,
    'Cover',
    findBarcodedRelease('Journey In Satchidananda'),
  );
  await captureScreen(phone.page, 'dig-wanted');
  await nameSleeve(phone, 'Cover', findBarcodedRelease('Blue'));
  await captureScreen(phone.page, 'dig-new');
  await showUnknownSleeve(phone);
  await phone.getButton('Look closer').waitFor();
  await captureScreen(phone.page, 'dig-not-identified');
  await phone.pressButton('End dig');
  await phone.getButton('Open in Journal').waitFor();
  await captureScreen(phone.page, 'dig-summary');
});

test('Dig by barcode', async ({phone}) => {
  await phone.launchApp({isOnline: false});
  await phone.addRecord(findSampleReleases('Rumours')[0], 'owned');
  await startDig(phone, 'Barcode');
  await captureScreen(phone.page, 'dig-barcode-waiting');
  await nameSleeve(phone, 'Barcode', findBarcodedRelease('Rumours'));
  await captureScreen(phone.page, 'dig-shared-barcode');
  await phone.pressButton('Pressing');
  await captureScreen(phone.page, 'dig-pressing-picker');
  await phone.screen
    .getByText(/^\d{4} · /)
    .first()
    .click();
  await getDigCard(phone).getByText('Different pressing').waitFor();
  await captureScreen(phone.page, 'dig-different-pressing');
});

test('Dig by label', async ({phone}) => {
  const [wantedWeezer] = findSampleReleases('Weezer');
  await phone.launchApp({isOnline: false});
  await phone.addRecord(
    {...wantedWeezer, releaseId: 1, masterId: null},
    'wanted',
  );
  await startDig(phone, 'Label');
  await phone.showSample('label', wantedWeezer);
  await phone.screen.getByText('Is it one of these?').waitFor();
  await captureScreen(phone.page, 'dig-unsure');
  await nameSleeve(phone, 'Label', findBarcodedRelease('Blue'));
  await captureScreen(phone.page, 'dig-check-these');
});

test('Dig by typing', async ({phone}) => {
  await phone.launchApp({isOnline: false});
  await phone.loadSampleData();
  await phone.denyCamera();
  await startDig(phone);
  await captureScreen(phone.page, 'dig-camera-denied');
  await selectMode(phone, 'Type');
  await captureScreen(phone.page, 'dig-type-empty');
  await phone.screen.getByRole('textbox').fill('miles dav');
  await captureScreen(phone.page, 'dig-type-results');
  await phone.screen.getByRole('textbox').fill('5012093712513');
  await captureScreen(phone.page, 'dig-type-bad-barcode');
  await nameSleeve(phone, 'Type', findBarcodedRelease('Blue'));
  await captureScreen(phone.page, 'dig-type-result');
  await phone.pressButton('Pressing');
  await captureScreen(phone.page, 'dig-pressing-sheet');
  await phone.pressSheetButton('Cancel');
  await phone.pressButton('Note');
  await captureScreen(phone.page, 'dig-note');
});
