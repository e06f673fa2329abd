import {act, fireEvent, screen} from '@testing-library/react-native';
import {deleteRecord, getRecord} from '../../database/records';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {addTestRecords} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {RecordDetail} from './RecordDetail';

let runtime;

async function renderRecord(fields = {}) {
  runtime = await createTestRuntime();
  const [record] = await addTestRecords(runtime.database, {
    releaseId: 7,
    ...fields,
  });
  const {navigator} = await renderScreen(
    <RecordDetail recordId={record.id} />,
    runtime,
  );
  await screen.findByText('Details');
  return {navigator, record};
}

it.each([
  [{label: 'Island'}, 'Island'],
  [{catalogNo: 'ILPS 9184'}, 'ILPS 9184'],
  [{year: 1972}, '1972'],
  [{notes: 'A gift'}, 'A gift'],
  [{rating: 4}, '4 of 5'],
  [{source: 'sweep', confidence: 0.97}, '97% sure'],
  [{isPressingConfirmed: false}, 'Pressing not checked'],
])('shows %j as "%s"', async (fields, expectedText) => {
  await renderRecord(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens the release on Discogs', async () => {
  await renderRecord();

  fireEvent.press(screen.getByLabelText('Discogs'));

  expect(runtime.services.links.openedUrls).toEqual([
    'https://www.discogs.com/release/7',
  ]);
});

it('shares the name and a link', async () => {
  await renderRecord();

  fireEvent.press(screen.getByLabelText('Share'));

  expect(runtime.services.sharing.texts).toEqual([
    'Pink Moon by Nick Drake\nhttps://www.discogs.com/release/7',
  ]);
});

it('enlarges the spine photo', async () => {
  const {navigator} = await renderRecord({spinePhotoPath: 'spines/a.jpg'});

  fireEvent.press(screen.getByLabelText('Enlarge the spine photo'));

  expect(navigator.open).toHaveBeenCalledWith('SpinePhoto', {
    relativePath: 'spines/a.jpg',
  });
});

it('deletes the record and closes', async () => {
  const {navigator, record} = await renderRecord();

  fireEvent.press(screen.getByLabelText('More actions'));
  await pressSheetButton('Delete');

  expect(await getRecord(runtime.database.reader, record.id)).toBeNull();
  expect(navigator.close).toHaveBeenCalled();
});

it('says so when the record is deleted elsewhere', async () => {
  const {record} = await renderRecord();

  await act(() =>
    runtime.database.write(transaction => deleteRecord(transaction, record.id)),
  );

  expect(await screen.findByText('This record is gone')).toBeOnTheScreen();
});
