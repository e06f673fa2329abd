import {captureScreen} from '../support/captureScreen';
import {expect, findSampleReleases, test} from '../support/phone';
import {READABLE_SPINES, showShelf, startSweep} from '../support/sweepShelf';

const SHELF = [
  ...READABLE_SPINES.slice(0, 3),
  ['JONI MITCHELL'],
  ['THE GARDEN SHED TAPES'],
  ...READABLE_SPINES.slice(3),
  ['ALICE COLTRANE', 'JOURNEY IN SATCHIDANANDA'],
];

test('Sweep and Review', async ({phone}) => {
  test.slow();
  await phone.launchApp();
  await phone.addRecord(findSampleReleases('Dummy')[0], 'owned');
  await phone.addRecord(findSampleReleases('Pink Moon')[0], 'wanted');
  await startSweep(phone, SHELF);
  await phone.waitForFrames(3);
  await captureScreen(phone.page, 'sweep');

  await phone.pressButton('Stop');
  await phone.screen.getByTestId('capture-unsure').first().waitFor();
  await captureScreen(phone.page, 'review');

  await phone.getButton('Skip').first().click();
  await expect(phone.getButton('Skip')).toHaveCount(1);
  await phone.pressButton('Skip');
  await phone.pressButton(/Remain In Light/);
  await captureScreen(phone.page, 'review-change');

  await phone.pressSheetButton('Skip this spine');
  await phone.screen
    .getByTestId('capture-onShelf')
    .evaluate(card => card.scrollIntoView({block: 'center'}));
  await captureScreen(phone.page, 'review-resolved');

  await phone.pressButton(/^Add \d records/);
  await captureScreen(phone.page, 'review-wantlist');
});

test('Sweep too fast', async ({phone}) => {
  await phone.launchApp();
  await showShelf(
    phone,
    Array.from({length: 600}, () => ['']),
    'fast',
  );
  await phone.pressButton(/^Sweep/);
  await phone.screen.getByText('Slow down').waitFor();
  await captureScreen(phone.page, 'sweep-too-fast');
});

test('Sweep with a full disk', async ({phone}) => {
  await phone.launchApp();
  await startSweep(phone, READABLE_SPINES.slice(0, 2));
  await phone.page.evaluate(() => {
    window.preview.services.fileStore.isDiskFull = true;
  });
  await showShelf(phone, READABLE_SPINES);
  await phone.screen.getByText('Your phone is full').waitFor();
  await captureScreen(phone.page, 'sweep-disk-full');

  await phone.launchApp();
  await phone.getButton('Review').waitFor();
  await captureScreen(phone.page, 'shelf-pending-sweep');
});

test('Sweep without the camera permission', async ({phone}) => {
  await phone.launchApp();
  await phone.denyCamera();
  await phone.pressButton(/^Sweep/);
  await phone.getButton('Open Settings').waitFor();
  await captureScreen(phone.page, 'sweep-denied');
});

test('Review of an empty sweep', async ({phone}) => {
  await phone.launchApp();
  await phone.pressButton(/^Sweep/);
  await phone.pressButton('Stop');
  await phone.getButton('Sweep again').waitFor();
  await captureScreen(phone.page, 'review-empty');
});
