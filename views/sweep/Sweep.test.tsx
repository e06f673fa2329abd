import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {findPendingSweep} from '../../database/sweeps';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {
  createTestFrame,
  createTestShelf,
  sweepTestShelf,
  TEST_RELEASES,
} from '../../dev/testing/testShelf';
import {Sweep} from './Sweep';

const shelf = createTestShelf(TEST_RELEASES);

async function openSweep() {
  const runtime = await createTestRuntime({releases: TEST_RELEASES});
  const {navigator} = await renderScreen(<Sweep />, runtime);
  const {camera} = runtime.services;
  await waitFor(() => expect(camera.viewProps).not.toBeNull());
  fireEvent(screen.UNSAFE_getByType(camera.View), 'layout', {
    nativeEvent: {layout: {width: 390, height: 844}},
  });
  const showFrame = index =>
    act(() => camera.viewProps.onFrame(createTestFrame(shelf, index)));
  return {runtime, navigator, showFrame};
}

describe('Sweep', () => {
  it('counts the spines that it has matched', async () => {
    const {showFrame} = await openSweep();

    await showFrame(2);

    expect(await screen.findByText('5 matched')).toBeTruthy();
  });

  it('says "Slow down" when the shelf jumps', async () => {
    const {showFrame} = await openSweep();

    await showFrame(2);
    await showFrame(8);

    expect(screen.getByText('Slow down')).toBeTruthy();
  });

  it('turns the torch on', async () => {
    const {runtime} = await openSweep();

    fireEvent.press(screen.getByLabelText('Turn torch on'));

    expect(runtime.services.camera.viewProps.isTorchOn).toBe(true);
  });

  it('opens Review on Stop', async () => {
    const {runtime, navigator, showFrame} = await openSweep();
    await showFrame(2);

    await act(async () => fireEvent.press(screen.getByLabelText('Stop')));

    const {sweepId} = await findPendingSweep(runtime.database.reader);
    await waitFor(() =>
      expect(navigator.replace).toHaveBeenCalledWith('Review', {sweepId}),
    );
  });

  it('discards the captures when the user leaves and chooses to', async () => {
    const {runtime, navigator, showFrame} = await openSweep();
    await showFrame(2);

    fireEvent.press(screen.getByLabelText('Close'));
    await pressSheetButton('Discard the sweep');

    await waitFor(() => expect(navigator.close).toHaveBeenCalled());
    expect(await findPendingSweep(runtime.database.reader)).toBeNull();
  });

  it('explains a full disk', async () => {
    const {runtime, showFrame} = await openSweep();
    runtime.services.fileStore.isDiskFull = true;

    await showFrame(2);

    expect(screen.getByText('Your phone is full')).toBeTruthy();
  });

  it('resumes an unfinished sweep at Review', async () => {
    const runtime = await createTestRuntime({releases: TEST_RELEASES});
    const sweepId = await sweepTestShelf(runtime, TEST_RELEASES.slice(0, 2));

    const {navigator} = await renderScreen(<Sweep />, runtime);

    await waitFor(() =>
      expect(navigator.replace).toHaveBeenCalledWith('Review', {sweepId}),
    );
  });
});
