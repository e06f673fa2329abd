import {act, fireEvent, screen} from '@testing-library/react-native';
import {countRecords} from '../../database/recordsList';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {addTestRecords, createDraft} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {Wantlist} from './Wantlist';

const ALBUM = createDraft({releaseId: 1, masterId: 100});
const OTHER_PRESSING = {releaseId: 2, masterId: 100};

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

function countByStatus(status) {
  return countRecords(runtime.database.reader, {status});
}

async function selectFromCatalog(release) {
  const {navigator} = await renderScreen(<Wantlist />, runtime);
  fireEvent.press(screen.getByLabelText('Add to wantlist'));
  await pressSheetButton('Search the catalogue');
  const [, {onSelect}] = navigator.open.mock.lastCall;
  await act(async () => {
    void onSelect(release);
  });
}

async function chooseRowAction(label) {
  await addTestRecords(runtime.database, {status: 'wanted'});
  await renderScreen(<Wantlist />, runtime);
  fireEvent(await screen.findByText('Pink Moon'), 'longPress');
  await pressSheetButton(label);
  await screen.findByText('What are you hunting?');
}

it('adds an album from the catalog', async () => {
  await selectFromCatalog(ALBUM);

  expect(await screen.findByText('1 record')).toBeOnTheScreen();
});

it('does not add an album that is already wanted', async () => {
  await addTestRecords(runtime.database, {...OTHER_PRESSING, status: 'wanted'});

  await selectFromCatalog(ALBUM);

  expect(await screen.findByText(/already on your wantlist/)).toBeOnTheScreen();
  expect(await countByStatus('wanted')).toBe(1);
});

it('asks before adding an album that is owned', async () => {
  await addTestRecords(runtime.database, OTHER_PRESSING);
  await selectFromCatalog(ALBUM);

  await pressSheetButton('Cancel');

  expect(await countByStatus('wanted')).toBe(0);
});

it('moves a record to the shelf', async () => {
  await chooseRowAction('Move to shelf');

  expect(await countByStatus('owned')).toBe(1);
});

it.each(['Move to shelf', 'Remove'])('undoes "%s"', async label => {
  await chooseRowAction(label);

  fireEvent.press(screen.getByText('Undo'));

  expect(await screen.findByText('1 record')).toBeOnTheScreen();
});
