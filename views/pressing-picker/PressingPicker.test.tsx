import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../dev/testing/renderScreen';
import {createDraft} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {PressingPicker} from './PressingPicker';

it('calls onSelect once for a double tap', async () => {
  const releases = [createDraft({releaseId: 1, year: 1972})];
  const onSelect = jest.fn();
  await renderScreen(
    <PressingPicker releases={releases} onSelect={onSelect} />,
    await createTestRuntime(),
  );

  await act(async () => {
    fireEvent.press(screen.getByText('1972'));
    fireEvent.press(screen.getByText('1972'));
  });

  expect(onSelect).toHaveBeenCalledTimes(1);
});
