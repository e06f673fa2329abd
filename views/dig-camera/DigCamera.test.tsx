import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, AppState} from 'react-native';
import {records} from '../../database/schema/records';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {
  createCoverFrame,
  createTestCoverDig,
} from '../../dev/testing/testCoverDig';
import {NEW, OWNED, WANTED} from '../../dev/testing/testDig';
import {addTestRecords} from '../../dev/testing/testRecords';
import {DigCamera} from './DigCamera';

async function renderDig({permission = 'granted'} = {}) {
  const dig = await createTestCoverDig();
  const {camera} = dig.runtime.services;
  camera.permission = permission;
  const {navigator} = await renderScreen(
    <DigCamera digId={dig.digId} />,
    dig.runtime,
  );

  async function scanBarcode(value) {
    await act(() => camera.viewProps.onBarcodes([{value, format: 'ean-13'}]));
    await act(() => camera.viewProps.onBarcodes([{value, format: 'ean-13'}]));
  }

  async function scanRelease({barcodes, title}) {
    await scanBarcode(barcodes[0]);
    await screen.findByText(title);
  }

  async function listStatuses({title}) {
    const rows = await dig.runtime.database.reader.select().from(records);
    return rows
      .filter(row => row.title === title && row.deletedAt === null)
      .map(row => row.status);
  }

  return {...dig, navigator, camera, scanBarcode, scanRelease, listStatuses};
}

it('keeps the screen awake', async () => {
  const {runtime} = await renderDig();

  expect(runtime.services.keepAwake.holderCount).toBe(1);
});

it('stops the camera in the background', async () => {
  AppState.addEventListener.mockClear();
  const {camera} = await renderDig();
  const initialState = AppState.currentState;

  AppState.currentState = 'background';
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    ),
  );
  AppState.currentState = initialState;

  expect(camera.viewProps.isActive).toBe(false);
});

it('says when an owned album is also on the wantlist', async () => {
  const dig = await renderDig();
  await act(() =>
    addTestRecords(dig.runtime.database, {...OWNED, status: 'wanted'}),
  );

  await dig.scanRelease(OWNED);

  expect(screen.getByText('Also on your wantlist')).toBeTruthy();
});

it('holds the card while it is touched', async () => {
  const dig = await renderDig();
  await dig.scanRelease(NEW);

  fireEvent(screen.getByTestId('dig-card'), 'touchStart');
  await dig.scanBarcode(WANTED.barcodes[0]);

  expect(screen.getByText(`Next: ${WANTED.title}`)).toBeTruthy();
});

it('holds the card while its note is written', async () => {
  const dig = await renderDig();
  await dig.scanRelease(NEW);

  fireEvent.press(screen.getByText('Note'));
  await dig.scanBarcode(WANTED.barcodes[0]);

  expect(screen.getByText(`Next: ${WANTED.title}`)).toBeTruthy();
});

it('opens the Paywall when a free user taps Look closer', async () => {
  const {camera, navigator} = await renderDig();
  await act(() => camera.viewProps.onFrame(createCoverFrame(1)));
  await act(() => camera.viewProps.onFrame(createCoverFrame(1)));

  fireEvent.press(screen.getByText('Look closer'));

  expect(navigator.open).toHaveBeenCalledWith(
    'Paywall',
    expect.objectContaining({feature: 'lookCloser'}),
  );
});

it('announces a result to a screen reader', async () => {
  const dig = await renderDig();

  await dig.scanRelease(OWNED);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Owned. Pink Moon by Nick Drake.',
  );
});

it('adds a new album to the wantlist', async () => {
  const dig = await renderDig();
  await dig.scanRelease(NEW);

  fireEvent.press(screen.getByText('Add to wantlist'));
  await screen.findByText('Added to your wantlist');

  expect(await dig.listStatuses(NEW)).toEqual(['wanted']);
});

it('moves a wanted album to the shelf on "Got it"', async () => {
  const dig = await renderDig();
  await dig.scanRelease(WANTED);

  fireEvent.press(screen.getByText('Got it'));
  await screen.findByText('Added to your shelf');

  expect(await dig.listStatuses(WANTED)).toEqual(['owned']);
});

it('puts the album back on the wantlist on Undo', async () => {
  const dig = await renderDig();
  await dig.scanRelease(WANTED);
  fireEvent.press(screen.getByText('Got it'));

  fireEvent.press(await screen.findByText('Undo'));

  await waitFor(async () =>
    expect(await dig.listStatuses(WANTED)).toEqual(['wanted']),
  );
});

it('marks the entry for listening later', async () => {
  const dig = await renderDig();
  await dig.scanRelease(NEW);

  fireEvent.press(screen.getByText('Listen later'));
  await screen.findByRole('checkbox', {checked: true});

  expect(await dig.listItems()).toMatchObject([{listenLater: true}]);
});

it('saves a note with the entry', async () => {
  const dig = await renderDig();
  await dig.scanRelease(NEW);
  fireEvent.press(screen.getByText('Note'));

  fireEvent.changeText(
    await screen.findByPlaceholderText(/Condition/),
    ' Seam split ',
  );
  await pressSheetButton('Save');

  expect(await dig.listItems()).toMatchObject([{note: 'Seam split'}]);
});

it('opens the system settings when the camera is denied', async () => {
  const {runtime} = await renderDig({permission: 'denied'});

  fireEvent.press(await screen.findByText('Open Settings'));

  expect(runtime.services.links.openedUrls).toEqual(['app-settings:']);
});

it('shows the summary on ending a dig', async () => {
  const dig = await renderDig();
  await dig.scanRelease(NEW);

  fireEvent.press(screen.getByText('End dig'));

  await waitFor(() =>
    expect(dig.navigator.replace).toHaveBeenCalledWith('DigSummary', {
      digId: dig.digId,
    }),
  );
});

it('shows one summary on a double tap of "End dig"', async () => {
  const dig = await renderDig();
  await dig.scanRelease(NEW);
  const button = screen.getByText('End dig');

  await act(() =>
    Promise.all([fireEvent.press(button), fireEvent.press(button)]),
  );

  expect(dig.navigator.replace).toHaveBeenCalledTimes(1);
});

it('closes without a summary when nothing was flipped', async () => {
  const {navigator} = await renderDig();

  fireEvent.press(screen.getByText('End dig'));

  await waitFor(() => expect(navigator.close).toHaveBeenCalled());
});
