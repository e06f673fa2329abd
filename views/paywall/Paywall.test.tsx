import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {grantTestPremium} from '../../dev/testing/testPremium';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {Paywall} from './Paywall';

async function renderPaywall(billingFields = {}, props = {}) {
  const runtime = await createTestRuntime();
  const billing = Object.assign(runtime.services.billing, billingFields);
  const {navigator} = await renderScreen(<Paywall {...props} />, runtime);
  return {runtime, billing, navigator};
}

async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

it("states the trial and the renewal in the store's wording", async () => {
  await renderPaywall();

  expect(
    await screen.findByText(
      /^7 days free, then \$24\.99 a year\. Renews automatically/,
    ),
  ).toBeOnTheScreen();
});

it('mentions no trial to a user who has had one', async () => {
  await renderPaywall({isTrialEligible: false});

  await screen.findByText('Subscribe');

  expect(screen.queryByText(/free/)).toBeNull();
});

it('buys the selected plan', async () => {
  const {runtime} = await renderPaywall();

  await pressText('Monthly');
  await pressText('Subscribe');

  expect(runtime.store.getState().entitlement.plan).toBe('monthly');
});

it('shows success when no action opened it', async () => {
  const {navigator} = await renderPaywall();

  await pressText('Start free trial');

  expect(
    screen.getByRole('heading', {name: 'Premium is on'}),
  ).toBeOnTheScreen();
  expect(navigator.close).not.toHaveBeenCalled();
});

it('closes, then continues the action that opened it', async () => {
  const onPurchased = jest.fn();
  const {navigator} = await renderPaywall({}, {onPurchased});

  await pressText('Start free trial');

  expect(navigator.close).toHaveBeenCalledTimes(1);
  expect(onPurchased).toHaveBeenCalledTimes(1);
});

it.each([
  ['cancel', /You haven’t been charged/],
  ['refuse', /didn’t go through/],
  ['pending', /Waiting for your payment/],
])(
  'explains the store answer "%s" and grants nothing',
  async (mode, expectedText) => {
    const {runtime} = await renderPaywall({mode});

    await pressText('Start free trial');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(runtime.store.getState().entitlement.premium).toBe(false);
  },
);

it('continues the action when a pending purchase is approved', async () => {
  const onPurchased = jest.fn();
  const {runtime} = await renderPaywall({mode: 'pending'}, {onPurchased});
  await pressText('Start free trial');

  await act(() => grantTestPremium(runtime.store));

  await waitFor(() => expect(onPurchased).toHaveBeenCalled());
});

it('loads the plans on retry after the store was unavailable', async () => {
  const {billing} = await renderPaywall({mode: 'unavailable'});
  await screen.findByText('The store isn’t answering');
  billing.mode = 'grant';

  await pressText('Try again');

  expect(await screen.findByText('Yearly')).toBeOnTheScreen();
});

it('restores a subscription bought on another phone', async () => {
  const {billing} = await renderPaywall();
  await billing.grantPlan('monthly');

  await pressText('Restore');

  expect(await screen.findByText('Premium is on')).toBeOnTheScreen();
});

it('says so when there is nothing to restore', async () => {
  await renderPaywall();

  await pressText('Restore');

  expect(screen.getByText(/No subscription found/)).toBeOnTheScreen();
});
