import {
  createEmail,
  enterCode,
  getWrongCode,
  openAccount,
  requestCode,
  signInByEmail,
  signOut,
  waitUntilSynced,
} from '../support/account';
import {captureScreen} from '../support/captureScreen';
import {findSampleReleases, test} from '../support/phone';

test('signing in', async ({phone}) => {
  const {page, screen} = phone;
  await phone.launchApp();
  await openAccount(phone);
  await captureScreen(page, 'account-signed-out');

  await phone.setOnline(false);
  await captureScreen(page, 'account-signed-out-offline');
  await phone.setOnline(true);

  await phone.pressButton('Continue with email');
  await screen.getByLabel('Email address').fill('ada@example');
  await phone.pressButton('Send code');
  await captureScreen(page, 'email-address-invalid');
  await phone.pressButton('Back');

  const code = await requestCode(phone, createEmail());
  await enterCode(phone, '482');
  await captureScreen(page, 'email-code');

  await enterCode(phone, getWrongCode(code));
  await screen.getByRole('alert').waitFor();
  await captureScreen(page, 'email-code-refused');
});

test('signed in', async ({phone}) => {
  const {page, screen} = phone;
  await phone.launchApp();
  await phone.loadSampleData();
  await openAccount(phone);
  await signInByEmail(phone, createEmail());
  await waitUntilSynced(phone);
  await captureScreen(page, 'account-synced');

  await page.route('**/sync/**', route => route.abort());
  await phone.addRecord(findSampleReleases('Pink Moon')[0], 'owned');
  await screen.getByText('Couldn’t sync').waitFor();
  await captureScreen(page, 'account-sync-failed');
  await page.unroute('**/sync/**');

  await phone.pressButton('Delete account');
  await captureScreen(page, 'account-delete');
  await phone.pressSheetButton('Cancel');
});

test('changing account', async ({phone}) => {
  const {page, screen} = phone;
  await phone.launchApp();
  await phone.loadSampleData();
  await openAccount(phone);
  await signInByEmail(phone, createEmail());
  await waitUntilSynced(phone);
  await signOut(phone);
  await phone.pressButton('Continue with Google');
  await phone.getButton('Add them to this account').waitFor();
  await captureScreen(page, 'account-other-records');

  await page.evaluate(async () => {
    const {bearer} = window.preview.runtime.api;
    await bearer.DELETE('/auth/session');
    await bearer.DELETE('/auth/session').catch(() => undefined);
  });
  await screen.getByText('Sign in again').waitFor();
  await captureScreen(page, 'account-session-expired');
});
