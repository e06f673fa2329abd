import type {FakeBillingMode} from '../../dev/fakes/billing';
import {captureScreen} from '../support/captureScreen';
import {expect, test, type Phone} from '../support/phone';

function setBillingMode(phone: Phone, mode: FakeBillingMode) {
  return phone.page.evaluate(value => {
    window.preview.services.billing.mode = value;
  }, mode);
}

const openPaywall = (phone: Phone) =>
  phone.page.evaluate(() => window.preview.openScreen('Paywall', {}));

test.beforeEach(({phone}) => phone.launchApp());

test('paywall: offers and success', async ({phone}) => {
  await openPaywall(phone);
  await expect(phone.getButton('Start free trial')).toBeVisible();
  await captureScreen(phone.page, 'paywall-offers');
  await phone.pressButton('Start free trial');
  await captureScreen(phone.page, 'paywall-success');
});

test('paywall: store unavailable and loading', async ({phone}) => {
  await setBillingMode(phone, 'unavailable');
  await openPaywall(phone);
  await captureScreen(phone.page, 'paywall-unavailable');
  await setBillingMode(phone, 'unresponsive');
  await phone.pressButton('Try again');
  await captureScreen(phone.page, 'paywall-loading');
});

test('paywall: each answer of the store', async ({phone}) => {
  await openPaywall(phone);
  await expect(phone.getButton('Start free trial')).toBeVisible();
  for (const mode of ['pending', 'cancel', 'refuse', 'unresponsive'] as const) {
    await setBillingMode(phone, mode);
    await phone.pressButton('Start free trial');
    await captureScreen(phone.page, `paywall-purchase-${mode}`);
  }
});
