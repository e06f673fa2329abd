import {fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {getOldestTelemetry} from '../database/telemetryQueue';
import {renderScreen} from '../dev/testing/renderScreen';
import {createTestRuntime} from '../dev/testing/testRuntime';

/** `renderScreen` wraps its element in `ErrorBoundary`, as the app does. */
async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Content = jest.fn(() => {
    throw new TypeError('render failed');
  });
  const runtime = await createTestRuntime();
  const {navigator} = await renderScreen(<Content />, runtime);
  return {Content, runtime, navigator};
}

it('stores a crash report for a render error', async () => {
  const {runtime} = await renderFailingScreen();

  const entry = await getOldestTelemetry(runtime.database.reader, 'crash');

  expect(JSON.parse(entry.body)).toMatchObject({
    kind: 'render',
    errorName: 'TypeError',
  });
});

it('renders the screen again after Try again', async () => {
  const {Content} = await renderFailingScreen();
  Content.mockImplementation(() => <Text>Shelf</Text>);

  fireEvent.press(screen.getByText('Try again'));

  expect(screen.getByText('Shelf')).toBeOnTheScreen();
});

it('lets the user leave the failed screen', async () => {
  const {navigator} = await renderFailingScreen();

  fireEvent.press(screen.getByText('Close'));

  expect(navigator.close).toHaveBeenCalled();
});
