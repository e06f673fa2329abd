import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {findPendingSweep} from '../../database/sweeps';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {addTestRecords, createDraft} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {sweepTestShelf, TEST_RELEASES} from '../../dev/testing/testShelf';
import {Review} from './Review';

const [pinkMoon, remainInLight] = TEST_RELEASES;
const unlisted = {artist: 'Garden Shed', title: 'Tapes'};

async function openReview(spines, ...userRecords) {
  const runtime = await createTestRuntime({releases: TEST_RELEASES});
  await addTestRecords(runtime.database, ...userRecords);
  const sweepId = await sweepTestShelf(runtime, spines);
  const {navigator} = await renderScreen(<Review sweepId={sweepId} />, runtime);
  return {runtime, navigator};
}

async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

describe('Review', () => {
  it('lists unsure spines first', async () => {
    await openReview([pinkMoon, unlisted]);

    const cards = await screen.findAllByTestId(/^capture-/);

    expect(cards.map(card => card.props.testID)).toEqual([
      'capture-unsure',
      'capture-matched',
    ]);
  });

  it('matches an unsure spine to the result of Search', async () => {
    const {navigator} = await openReview([unlisted]);
    await pressButton('Search');

    await act(() =>
      navigator.open.mock.lastCall[1].onSelect(createDraft(remainInLight)),
    );

    expect(await screen.findByLabelText('Add 1 record to shelf')).toBeTruthy();
  });

  it('adds a spine that is already on the shelf once it is called another copy', async () => {
    await openReview([pinkMoon], pinkMoon);

    await pressButton('It’s another copy');

    expect(await screen.findByLabelText('Add 1 record to shelf')).toBeTruthy();
  });

  it('keeps the sweep when the user declines to leave unsure spines off', async () => {
    const {runtime} = await openReview([pinkMoon, unlisted]);

    await pressButton('Add 1 record to shelf');
    await pressSheetButton('Keep reviewing');

    expect(await findPendingSweep(runtime.database.reader)).toMatchObject({
      captureCount: 2,
    });
  });

  it('asks before taking a record off the wantlist', async () => {
    await openReview([pinkMoon], {...pinkMoon, status: 'wanted'});

    await pressButton('Add 1 record to shelf');

    expect(
      await screen.findByText('Take this record off your wantlist?'),
    ).toBeTruthy();
  });

  it('returns to the shelf after adding', async () => {
    const {navigator} = await openReview([pinkMoon]);

    await pressButton('Add 1 record to shelf');

    await waitFor(() =>
      expect(navigator.selectTab).toHaveBeenCalledWith('Shelf'),
    );
  });

  it('offers another sweep when no spine was read', async () => {
    const {navigator} = await openReview([]);

    await pressButton('Sweep again');

    expect(navigator.replace).toHaveBeenCalledWith('Sweep', {});
  });
});
