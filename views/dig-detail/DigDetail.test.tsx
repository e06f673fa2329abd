import {act, fireEvent, screen} from '@testing-library/react-native';
import {getDig} from '../../database/digs';
import {records} from '../../database/schema/records';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {addTestDig} from '../../dev/testing/testDigs';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {DigDetail} from './DigDetail';

async function renderDig(item = {}) {
  const runtime = await createTestRuntime();
  const digId = await addTestDig(
    runtime.database,
    {place: 'Saturday fair', startedAt: 1000},
    [item],
  );
  const {navigator} = await renderScreen(<DigDetail digId={digId} />, runtime);
  await screen.findByText('Saturday fair');
  return {runtime, navigator, digId};
}

it('lists a sleeve with its outcome and note', async () => {
  await renderDig({outcome: 'wanted', note: 'Light ring wear'});

  expect(screen.getByRole('button', {name: /Ege Bamyasi/})).toHaveTextContent(
    /Wanted/,
  );
  expect(screen.getByText('Light ring wear')).toBeOnTheScreen();
});

it('renames the dig', async () => {
  await renderDig();

  fireEvent.press(screen.getByLabelText('Rename dig'));
  fireEvent.changeText(
    screen.getByDisplayValue('Saturday fair'),
    'Sunday fair',
  );
  await pressSheetButton('Save');

  expect(await screen.findByText('Sunday fair')).toBeOnTheScreen();
});

it.each([
  ['Delete', true],
  ['Cancel', false],
])('after answering %s, isDeleted is %s', async (answer, expectedIsDeleted) => {
  const {runtime, digId} = await renderDig();

  fireEvent.press(screen.getByLabelText('Delete dig'));
  await pressSheetButton(answer);

  expect((await getDig(runtime.database.reader, digId)) === null).toBe(
    expectedIsDeleted,
  );
});

it('adds a note to a sleeve', async () => {
  await renderDig();

  fireEvent.press(screen.getByText('Ege Bamyasi'));
  await pressSheetButton('Add a note');
  fireEvent.changeText(
    screen.getByPlaceholderText(/Condition/),
    'Second crate',
  );
  await pressSheetButton('Save');

  expect(await screen.findByText('Second crate')).toBeOnTheScreen();
});

it('clears a listen-later item and keeps its sleeve', async () => {
  await renderDig({listenLater: true});

  fireEvent.press(screen.getAllByText('Ege Bamyasi')[0]);
  await pressSheetButton('Clear from Listen later');

  expect(screen.queryByText('Listen later')).toBeNull();
  expect(screen.getByText('Ege Bamyasi')).toBeOnTheScreen();
});

it('adds a new sleeve to the wantlist', async () => {
  const {runtime} = await renderDig();

  fireEvent.press(screen.getByText('Ege Bamyasi'));
  await pressSheetButton('Add to wantlist');

  expect(await runtime.database.reader.select().from(records)).toMatchObject([
    {title: 'Ege Bamyasi', status: 'wanted'},
  ]);
});

it('opens a sleeve in a streaming service', async () => {
  const {runtime} = await renderDig();

  fireEvent.press(screen.getByText('Ege Bamyasi'));
  await pressSheetButton('Open in…');
  await pressSheetButton('Tidal');

  expect(runtime.services.links.openedUrls).toEqual([
    'https://tidal.com/search?q=Can%20Ege%20Bamyasi',
  ]);
});

it('locks an open dig when a newer one arrives by sync', async () => {
  const {runtime} = await renderDig();

  await act(() => addTestDig(runtime.database));

  expect(await screen.findByText('Unlock with Premium')).toBeOnTheScreen();
  expect(screen.queryByText('Ege Bamyasi')).toBeNull();
});
