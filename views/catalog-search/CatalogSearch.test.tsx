import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {CatalogSearch} from './CatalogSearch';

it('calls onSelect once for a double tap', async () => {
  const runtime = await createTestRuntime({
    releases: [{releaseId: 1, artist: 'Nick Drake', title: 'Pink Moon'}],
  });
  const onSelect = jest.fn();
  await renderScreen(
    <CatalogSearch initialQuery="nick drake pink moon" onSelect={onSelect} />,
    runtime,
  );
  const row = await screen.findByText('Pink Moon');

  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });

  expect(onSelect).toHaveBeenCalledTimes(1);
});
