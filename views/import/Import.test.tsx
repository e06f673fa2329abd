import {act, fireEvent, screen} from '@testing-library/react-native';
import {records} from '../../database/schema/records';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {Import} from './Import';

const CSV = 'Artist,Title,Format\nCan,Tago Mago,2xLP\nNeu!,Neu! 2,CD';

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
  await renderScreen(<Import />, runtime);
});

async function pressButton(label) {
  const button = await screen.findByText(label);
  await act(async () => {
    fireEvent.press(button);
  });
}

function chooseFile(text, fields = {}) {
  runtime.services.filePicker.nextFile = {
    name: 'a.csv',
    byteCount: text.length,
    readText: async () => text,
    ...fields,
  };
  return pressButton(/^Choose (a CSV|another) file$/);
}

function getStoredRecords() {
  return runtime.database.reader.select().from(records);
}

it('stays on the first step when the picker is cancelled', async () => {
  await pressButton('Choose a CSV file');

  expect(screen.getByText('Choose a CSV file')).toBeOnTheScreen();
});

it('writes nothing before the preview is confirmed', async () => {
  await chooseFile(CSV);

  expect(await screen.findByText('Import 1 record')).toBeOnTheScreen();
  expect(await getStoredRecords()).toEqual([]);
});

it('lists a skipped row with its reason', async () => {
  await chooseFile(CSV);

  expect(await screen.findByText('Not vinyl: CD')).toBeOnTheScreen();
});

it('imports to the chosen destination', async () => {
  await chooseFile(CSV);
  await pressButton('Add to');
  await pressSheetButton('Wantlist');

  await pressButton('Import 1 record');

  expect(await getStoredRecords()).toMatchObject([
    {title: 'Tago Mago', status: 'wanted'},
  ]);
});

it('finds nothing new in a file that was imported', async () => {
  await chooseFile(CSV);
  await pressButton('Import 1 record');

  await chooseFile(CSV);

  expect(await screen.findByText(/nothing new/)).toBeOnTheScreen();
});

it('asks for the order of an ambiguous date', async () => {
  await chooseFile('Artist,Title,Date Added\nCan,Tago Mago,3/4/2021');

  await pressButton(/^Month first/);
  await pressButton('Import 1 record');

  expect(await getStoredRecords()).toMatchObject([
    {createdAt: new Date(2021, 2, 4).getTime()},
  ]);
});

it.each([
  [/larger than 20 MB/, {byteCount: 21 * 1024 * 1024}],
  [/no row of column names/, {readText: async () => 'a,b'}],
  [/finished downloading/, {readText: () => Promise.reject(new Error('EIO'))}],
])('names the cause as %s', async (expectedMessage, fields) => {
  await chooseFile(CSV, fields);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('returns to the preview when the write fails', async () => {
  await chooseFile(CSV);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest
    .spyOn(runtime.database, 'write')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Import 1 record');

  expect(screen.getByText(/nothing was added/)).toBeOnTheScreen();
});
