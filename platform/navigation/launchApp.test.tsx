import {act, renderAsync, screen} from '@testing-library/react-native';
import {Appearance, BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {createTestCatalog} from '../../dev/testing/testCatalog';
import {createTestServices} from '../../dev/testing/testServices';
import {themes} from '../../helpers/theme';
import {AppRoot} from '../../navigation/AppRoot';
import {updateSettings} from '../../store/settings';
import {launchApp} from './launchApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With an empty cache, the first render transpiles most of the app.
jest.setTimeout(180_000);

function listScreens() {
  return screen.UNSAFE_getAllByType(AppRoot).map(root => root.props);
}

function getFocusedScreen() {
  return listScreens().findLast(({screenState}) => screenState.isFocused);
}

/** The mock reports a new screen's appearance in a later task. */
function flushAppearance() {
  return act(() => jest.advanceTimersByTimeAsync(1));
}

async function runNavigation(command) {
  await act(async () => command(getFocusedScreen().screenState.navigator));
  await flushAppearance();
}

async function setThemePreference(themePreference) {
  const {store} = await getFocusedScreen().runtimePromise;
  await act(async () => store.dispatch(updateSettings({themePreference})));
}

/** Jest's React Native has no native appearance module. */
function fakeAppearance() {
  let scheme = 'light';
  const listeners = [];
  jest.spyOn(Appearance, 'getColorScheme').mockImplementation(() => scheme);
  jest
    .spyOn(Appearance, 'addChangeListener')
    .mockImplementation(listener => listeners.push(listener));
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation(value => {
    scheme = value === 'unspecified' ? 'light' : value;
    listeners.forEach(listener => listener({colorScheme: scheme}));
  });
}

beforeAll(mockNativeComponents);

beforeEach(async () => {
  jest.useFakeTimers();
  fakeAppearance();
  jest.spyOn(Navigation, 'mergeOptions');
  const services = createTestServices(await createTestCatalog([]));
  await renderAsync(<ApplicationMock entryPoint={() => launchApp(services)} />);
  await flushAppearance();
});

afterEach(() => {
  jest.clearAllMocks();
});

it('starts on the Shelf tab', () => {
  expect(getFocusedScreen().route.name).toBe('Shelf');
});

it('pushes a screen inside the tabs, with its props', async () => {
  await runNavigation(navigator => navigator.open('DigDetail', {digId: 'a'}));

  expect(getFocusedScreen()).toMatchObject({
    route: {name: 'DigDetail', props: {digId: 'a'}},
    screenState: {hasTabBar: true},
  });
});

it('takes the focus from a screen that a modal covers', async () => {
  await runNavigation(navigator => navigator.open('Import', {}));

  const focusedScreens = listScreens().filter(
    ({screenState}) => screenState.isFocused,
  );
  expect(focusedScreens.map(({route}) => route.name)).toEqual(['Import']);
});

it('gives a screen pushed from a modal no tab bar', async () => {
  await runNavigation(navigator => navigator.open('Paywall', {}));

  await runNavigation(navigator => navigator.open('Privacy', {}));

  expect(getFocusedScreen()).toMatchObject({
    route: {name: 'Privacy'},
    screenState: {hasTabBar: false},
  });
});

it.each(['Privacy', 'Import'])('returns from %s on close', async name => {
  await runNavigation(navigator => navigator.open(name, {}));

  await runNavigation(navigator => navigator.close());

  expect(getFocusedScreen().route.name).toBe('Shelf');
});

it('opens one screen for a double tap', async () => {
  await runNavigation(navigator => {
    navigator.open('Privacy', {});
    navigator.open('Privacy', {});
  });

  expect(
    listScreens().filter(({route}) => route.name === 'Privacy'),
  ).toHaveLength(1);
});

it('closes one screen for a double tap', async () => {
  await runNavigation(navigator => navigator.open('Notices', {}));
  await runNavigation(navigator => navigator.open('Privacy', {}));

  await runNavigation(navigator =>
    Promise.all([navigator.close(), navigator.close()]),
  );

  expect(getFocusedScreen().route.name).toBe('Notices');
});

it('replaces the root of a modal', async () => {
  const setStackRoot = jest.spyOn(Navigation, 'setStackRoot');
  await runNavigation(navigator => navigator.open('Import', {}));

  await runNavigation(navigator => navigator.replace('Paywall', {}));

  // The mock does not render again after `setStackRoot`.
  expect(setStackRoot.mock.lastCall[1].component.passProps).toEqual({
    route: {name: 'Paywall', props: {}},
    placement: 'modalRoot',
  });
});

it('dismisses every modal to show a tab', async () => {
  await runNavigation(navigator => navigator.open('Import', {}));

  await runNavigation(navigator => navigator.selectTab('Wantlist'));

  const visibleScreen = screen.getByTestId(VISIBLE_SCREEN_TEST_ID);
  expect(visibleScreen.findByType(AppRoot).props.route.name).toBe('Wantlist');
});

it("calls the screen's handler in place of Android's back action", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const handler = jest.fn();
  await runNavigation(navigator => navigator.interceptBack(handler));

  const isHandled = addListener.mock.lastCall[1]();

  expect(isHandled).toBe(true);
  expect(handler).toHaveBeenCalledTimes(1);
});

it('gives a camera screen a light status bar in the light theme', async () => {
  await runNavigation(navigator =>
    navigator.open('SpinePhoto', {relativePath: 'a'}),
  );

  expect(Navigation.mergeOptions.mock.lastCall[1].statusBar).toEqual({
    style: 'light',
  });
});

it('recolours the tab bar when Settings overrides the theme', async () => {
  await setThemePreference('dark');

  expect(Navigation.mergeOptions).toHaveBeenCalledWith('TabBar', {
    bottomTabs: expect.objectContaining({backgroundColor: themes.dark.surface}),
  });
});

it('hands the theme back to the system when the override ends', async () => {
  await setThemePreference('dark');

  await setThemePreference('system');

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
