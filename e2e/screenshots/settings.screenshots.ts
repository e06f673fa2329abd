import {captureScreen} from '../support/captureScreen';
import {test} from '../support/phone';

test.beforeEach(async ({phone}) => {
  await phone.launchApp();
  await phone.pressButton('Settings');
});

test('settings', async ({phone}) => {
  await captureScreen(phone.page, 'settings');
  await phone.page.evaluate(() =>
    window.preview.services.billing.grantPlan('yearly'),
  );
  await captureScreen(phone.page, 'settings-premium');
  await phone.screen.getByText(/^Riffle \d/).scrollIntoViewIfNeeded();
  await captureScreen(phone.page, 'settings-about');
  await phone.pressButton(/^Theme/);
  await captureScreen(phone.page, 'settings-theme');
});

test('privacy', async ({phone}) => {
  await phone.pressButton('Privacy');
  await captureScreen(phone.page, 'privacy');
});

test('notices', async ({phone}) => {
  await phone.pressButton('Notices and licences');
  await captureScreen(phone.page, 'notices');
  await phone.pressButton(/^IBMPlexMono/);
  await phone.page.mouse.wheel(0, 500);
  await captureScreen(phone.page, 'notices-licence');
});

test('recovery screen', async ({phone}) => {
  // The Paywall cannot render an offer that is null.
  await phone.page.evaluate(() => {
    Object.assign(window.preview.services.billing, {
      getOffers: async () => [null],
    });
  });
  await phone.pressButton(/^Get Riffle Premium/);
  await captureScreen(phone.page, 'recovery');
});
