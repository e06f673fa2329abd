import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {grantTestPremium} from '../../dev/testing/testPremium';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {setStorePurchase} from '../../store/entitlement';
import {setSyncPhase} from '../../store/syncStatus';
import {Settings} from './Settings';

async function renderSettings() {
  const runtime = await createTestRuntime();
  const {navigator} = await renderScreen(<Settings />, runtime);
  return {...runtime, navigator};
}

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await act(async () => {});
}

it.each([
  ['Sign in', 'Account'],
  ['Discogs', 'Discogs'],
  ['Get Riffle Premium', 'Paywall'],
  ['Import a CSV file', 'Import'],
  ['Privacy', 'Privacy'],
  ['Notices and licences', 'Notices'],
])('"%s" opens %s', async (title, expectedRouteName) => {
  const {navigator} = await renderSettings();

  await pressText(title);

  expect(navigator.open).toHaveBeenCalledWith(expectedRouteName, {});
});

it('changes the theme', async () => {
  const {store} = await renderSettings();

  await pressText('Theme');
  await pressSheetButton('Dark');

  expect(store.getState().settings.themePreference).toBe('dark');
});

it.each([
  ['Try the Owned buzz', 'long'],
  ['Try the Wanted buzz', 'short short'],
])('"%s" plays "%s"', async (title, expectedPattern) => {
  const {services} = await renderSettings();

  await pressText(title);

  expect(services.haptics.patterns).toEqual([expectedPattern]);
});

it('turns usage counts off', async () => {
  const {store} = await renderSettings();

  await act(async () =>
    fireEvent.press(screen.getByRole('switch', {name: 'Usage counts'})),
  );

  expect(store.getState().settings.usageCounts).toBe(false);
});

it('says so when there is nothing to export', async () => {
  await renderSettings();

  await pressText('Export shelf');

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});

it('shows the trial after restoring a purchase', async () => {
  const {services} = await renderSettings();
  await services.billing.grantPlan('yearly');

  await pressText('Restore purchases');

  expect(await screen.findByText(/^Free trial until /)).toBeOnTheScreen();
});

it('shows no date for a Google purchase that the server has not verified', async () => {
  const {store} = await renderSettings();

  act(() => {
    store.dispatch(
      setStorePurchase({
        id: 'token',
        store: 'google',
        receipt: 'token',
        plan: 'monthly',
        expiresAt: null,
        inTrial: false,
      }),
    );
  });

  expect(
    screen.getByText('Active. Confirming with the store.'),
  ).toBeOnTheScreen();
});

it("opens the store's subscriptions page for a subscriber", async () => {
  const {store, services} = await renderSettings();
  await act(() => grantTestPremium(store));

  await pressText('Manage subscription');

  expect(services.links.openedUrls).toEqual([
    'https://apps.apple.com/account/subscriptions',
  ]);
});

it('says that an owner conflict blocks sync', async () => {
  const {store} = await renderSettings();

  await act(async () => store.dispatch(setSyncPhase('ownerConflict')));

  expect(screen.getByText(/Nothing syncs until/)).toBeOnTheScreen();
});
