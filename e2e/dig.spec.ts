import {
  findBarcodedRelease,
  getDigCard,
  nameSleeve,
  selectMode,
  showUnknownSleeve,
  startDig,
} from './support/dig';
import {expect, findSampleReleases, test, type Phone} from './support/phone';

const OWNED_TITLE = 'Kind Of Blue';
const WANTED_TITLE = 'Journey In Satchidananda';
const NEW_TITLE = 'Blue';

function getOutcome(phone: Phone) {
  return getDigCard(phone).getByRole('heading');
}

test.beforeEach(async ({phone}) => {
  await phone.launchApp({isOnline: false});
  await phone.addRecord(findBarcodedRelease(OWNED_TITLE), 'owned');
  await phone.addRecord(findBarcodedRelease(WANTED_TITLE), 'wanted');
});

test(
  'a barcode buzzes long when owned and twice when wanted',
  {tag: '@acceptance-05'},
  async ({phone}) => {
    await startDig(phone, 'Barcode');

    await nameSleeve(phone, 'Barcode', findBarcodedRelease(OWNED_TITLE));
    await expect(getOutcome(phone)).toHaveText('Owned');
    await nameSleeve(phone, 'Barcode', findBarcodedRelease(WANTED_TITLE));
    await expect(getOutcome(phone)).toHaveText('Wanted');

    expect(await phone.getHapticPatterns()).toEqual(['long', 'short short']);
  },
);

for (const mode of ['Cover', 'Barcode', 'Label', 'Type'] as const) {
  test(`${mode} mode gives all three outcomes offline`, async ({phone}) => {
    await startDig(phone, mode);

    await nameSleeve(phone, mode, findBarcodedRelease(OWNED_TITLE));
    await nameSleeve(phone, mode, findBarcodedRelease(WANTED_TITLE));
    await nameSleeve(phone, mode, findBarcodedRelease(NEW_TITLE));

    await expect(getOutcome(phone)).toHaveText('New');
    expect(await phone.getHapticPatterns()).toEqual(['long', 'short short']);
  });
}

test('a sleeve left in view buzzes once', async ({phone}) => {
  await startDig(phone);

  await nameSleeve(phone, 'Cover', findBarcodedRelease(OWNED_TITLE));
  await phone.waitForFrames(8);

  expect(await phone.getHapticPatterns()).toEqual(['long']);
});

test('a label is read when turned sideways', async ({phone}) => {
  await startDig(phone, 'Label');

  await phone.showSample('label', findBarcodedRelease(WANTED_TITLE), 90);

  await expect(getOutcome(phone)).toHaveText('Wanted');
});

test('a label pins the pressing for a subscriber', async ({phone}) => {
  await phone.page.evaluate(() =>
    window.preview.services.billing.grantPlan('yearly'),
  );
  await startDig(phone, 'Label');

  await phone.showSample('label', findBarcodedRelease(OWNED_TITLE));

  await expect(getDigCard(phone).getByText('Same pressing')).toBeVisible();
});

test('the pressing check by label opens the Paywall for a free user', async ({
  phone,
}) => {
  await startDig(phone, 'Type');
  await nameSleeve(phone, 'Type', findBarcodedRelease(OWNED_TITLE));

  await phone.pressButton('Pressing');
  await phone.pressSheetButton('Read the label');

  await expect(phone.screen.getByText('Riffle Premium')).toBeVisible();
});

test('a shared barcode offers its pressings', async ({phone}) => {
  await phone.addRecord(findSampleReleases('Rumours')[0], 'owned');
  await startDig(phone, 'Barcode');
  await nameSleeve(phone, 'Barcode', findBarcodedRelease('Rumours'));

  await phone
    .getButton(/^\d{4} · /)
    .first()
    .click();

  await expect(getDigCard(phone).getByText('Different pressing')).toBeVisible();
});

test('a wrong check digit is reported', async ({phone}) => {
  await startDig(phone, 'Type');

  await phone.screen.getByRole('textbox').fill('5 012093 712513');

  await expect(phone.screen.getByText(/check digit is wrong/)).toBeVisible();
});

test('a missed sleeve is recognized once the user has named it', async ({
  phone,
}) => {
  await startDig(phone);
  await showUnknownSleeve(phone);
  await phone.screen
    .getByText('Not identified — try barcode or label')
    .waitFor();
  await selectMode(phone, 'Type');
  await nameSleeve(phone, 'Type', findBarcodedRelease(NEW_TITLE));
  await phone.pressButton('Remember');
  await phone.screen.getByText('Riffle will know it next time').waitFor();

  await selectMode(phone, 'Cover');

  await expect(getDigCard(phone).getByText('Joni Mitchell')).toBeVisible();
});

test('typing works with the camera denied', async ({phone}) => {
  await phone.denyCamera();
  await startDig(phone);
  await phone.getButton('Open Settings').waitFor();

  await selectMode(phone, 'Type');
  await nameSleeve(phone, 'Type', findBarcodedRelease(OWNED_TITLE));

  await expect(getOutcome(phone)).toHaveText('Owned');
});

test('a dig resumes after the app is killed', async ({phone}) => {
  await startDig(phone, 'Type');
  await nameSleeve(phone, 'Type', findBarcodedRelease(WANTED_TITLE));

  await phone.launchApp({isOnline: false});
  await phone.selectTab('Dig');
  await phone.pressButton('Resume dig');

  await expect(phone.screen.getByText('1 flipped · 1 wanted')).toBeVisible();
});

test('ending a dig leads through its summary to the Journal', async ({
  phone,
}) => {
  await startDig(phone, 'Type');
  await nameSleeve(phone, 'Type', findBarcodedRelease(WANTED_TITLE));

  await phone.pressButton('End dig');
  await phone.pressButton('Open in Journal');

  await expect(phone.screen.getByText('Saturday fair')).toBeVisible();
});
