import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {addTestDig} from '../../dev/testing/testDigs';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {Journal} from './Journal';

async function renderTwoDigs() {
  const runtime = await createTestRuntime();
  const olderId = await addTestDig(
    runtime.database,
    {place: 'Harbour market', startedAt: Date.UTC(2020, 5, 15, 12)},
    [{title: 'Tago Mago', listenLater: true}],
  );
  const latestId = await addTestDig(
    runtime.database,
    {place: 'Saturday fair'},
    [{title: 'Future Days', listenLater: true}, {}],
  );
  const {navigator} = await renderScreen(<Journal />, runtime);
  await screen.findByText('Saturday fair');
  return {navigator, olderId, latestId};
}

it('leads from the empty journal to Dig', async () => {
  const {navigator} = await renderScreen(
    <Journal />,
    await createTestRuntime(),
  );

  fireEvent.press(await screen.findByText('Go digging'));

  expect(navigator.selectTab).toHaveBeenCalledWith('Dig');
});

it('shows listen-later items of the latest dig only to a free user', async () => {
  await renderTwoDigs();

  expect(screen.getByText('Future Days')).toBeOnTheScreen();
  expect(screen.queryByText('Tago Mago')).toBeNull();
});

it('opens the latest dig', async () => {
  const {navigator, latestId} = await renderTwoDigs();

  fireEvent.press(screen.getByText('Saturday fair'));

  expect(navigator.open).toHaveBeenCalledWith('DigDetail', {digId: latestId});
});

it('opens the Paywall for a locked dig, and the dig after a purchase', async () => {
  const {navigator, olderId} = await renderTwoDigs();

  fireEvent.press(
    screen.getByLabelText('Harbour market, 15 June 2020, locked'),
  );
  navigator.open.mock.lastCall[1].onPurchased();

  expect(navigator.open.mock.calls).toEqual([
    ['Paywall', expect.objectContaining({feature: 'journal'})],
    ['DigDetail', {digId: olderId}],
  ]);
});
