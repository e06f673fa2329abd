import {captureScreen} from '../support/captureScreen';
import {test} from '../support/phone';

const LONG_PLACE =
  'ディスクユニオン 新宿 and the second-hand basement under the railway arches';

test.beforeEach(async ({phone}) => {
  await phone.launchApp();
  await phone.selectTab('Journal');
});

test('journal', async ({phone}) => {
  await captureScreen(phone.page, 'journal-empty');
  await phone.loadSampleData();
  await captureScreen(phone.page, 'journal-free');
  await phone.page.evaluate(() =>
    window.preview.services.billing.grantPlan('yearly'),
  );
  await captureScreen(phone.page, 'journal-premium');
  await phone.pressButton(/Basement crates/);
  await phone.page.evaluate(() =>
    window.preview.services.billing.expireSubscription(),
  );
  await captureScreen(phone.page, 'dig-detail-locked');
});

test('dig detail', async ({phone}) => {
  await phone.loadSampleData();
  await phone.pressButton(/Saturday fair/);
  await captureScreen(phone.page, 'dig-detail');
  await phone.getButton(/New$/).first().click();
  await captureScreen(phone.page, 'dig-detail-item-actions');
  await phone.pressSheetButton('Cancel');
  await phone.pressButton('Delete dig');
  await captureScreen(phone.page, 'dig-detail-delete');
});

test('long place name', async ({phone}) => {
  await phone.loadSampleData();
  await phone.pressButton(/Saturday fair/);
  await phone.pressButton('Rename dig');
  await phone.sheet.getByRole('textbox').fill(LONG_PLACE);
  await phone.pressSheetButton('Save');
  await captureScreen(phone.page, 'dig-detail-long-name');
  await phone.pressButton('Back');
  await phone.setOnline(false);
  await captureScreen(phone.page, 'journal-long-name-offline');
});

test('deleted dig', async ({phone}) => {
  await phone.page.evaluate(() =>
    window.preview.openScreen('DigDetail', {digId: 'deleted'}),
  );
  await captureScreen(phone.page, 'dig-detail-missing');
});
