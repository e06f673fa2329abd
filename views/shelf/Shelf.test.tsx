import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {addTestRecords} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {selectSettings} from '../../store/settings';
import {Shelf} from './Shelf';

const PINK_MOON = 'Pink Moon, Nick Drake';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function renderFilledShelf() {
  const records = await addTestRecords(
    runtime.database,
    {},
    {artist: 'Björk', title: 'Post'},
  );
  const {navigator} = await renderScreen(<Shelf />, runtime);
  await screen.findByLabelText(PINK_MOON);
  return {navigator, records};
}

function searchShelf(text) {
  fireEvent.changeText(screen.getByPlaceholderText(/^Artist, title/), text);
}

function deletePinkMoon() {
  fireEvent(screen.getByLabelText(PINK_MOON), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  return screen.findByText('1 record');
}

it.each([
  ['Sweep your first shelf', 'Sweep', {}],
  ['Import from Discogs', 'Import', {}],
  ['Add one by hand', 'EditRecord', {status: 'owned'}],
])('offers "%s" on an empty shelf', async (label, routeName, props) => {
  const {navigator} = await renderScreen(<Shelf />, runtime);

  fireEvent.press(await screen.findByLabelText(label));

  expect(navigator.open).toHaveBeenCalledWith(routeName, props);
});

it('opens a record', async () => {
  const {navigator, records} = await renderFilledShelf();

  fireEvent.press(screen.getByLabelText(PINK_MOON));

  expect(navigator.open).toHaveBeenCalledWith('RecordDetail', {
    recordId: records[0].id,
  });
});

it('shows a record that is added while it is open', async () => {
  await renderFilledShelf();

  await act(() => addTestRecords(runtime.database, {title: 'Bryter Layter'}));

  expect(await screen.findByText('3 records')).toBeOnTheScreen();
});

it('narrows the list to the search', async () => {
  await renderFilledShelf();

  searchShelf('bjork');

  expect(await screen.findByText('1 of 2 records')).toBeOnTheScreen();
  expect(screen.queryByLabelText(PINK_MOON)).toBeNull();
});

it('says when a search finds nothing', async () => {
  await renderFilledShelf();

  searchShelf('zappa');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('remembers the chosen sort order', async () => {
  await renderFilledShelf();

  fireEvent.press(screen.getByLabelText('Sort by: Recently added'));
  await pressSheetButton('Year');

  expect(selectSettings(runtime.store.getState()).shelfSort).toBe('year');
});

it('lets a screen reader delete a record', async () => {
  await renderFilledShelf();

  await deletePinkMoon();

  expect(screen.queryByLabelText(PINK_MOON)).toBeNull();
});

it('restores a deleted record on Undo', async () => {
  await renderFilledShelf();
  await deletePinkMoon();

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByLabelText(PINK_MOON)).toBeOnTheScreen();
});

it('loads the shelf on a retry after a failed read', async () => {
  await runtime.database.sqlReader.execute(
    'alter table records rename to unavailable',
  );
  await renderScreen(<Shelf />, runtime);
  const retryButton = await screen.findByLabelText('Try again');
  await runtime.database.sqlReader.execute(
    'alter table unavailable rename to records',
  );

  fireEvent.press(retryButton);

  await waitFor(() =>
    expect(screen.getByText('Your shelf, in one sweep')).toBeOnTheScreen(),
  );
});
