import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {RawIntlProvider} from 'react-intl';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Dialog} from 'react-native-ui-lib';
import {intl} from '../../i18n/intl';
import {AppProviders} from '../../navigation/AppProviders';
import {ScreenShell} from '../../navigation/ScreenShell';
import type {AppRuntime} from '../../store/runtime';

const NO_INSETS = {top: 0, bottom: 0, left: 0, right: 0};

/** Renders `element` inside the app's providers, with a recording navigator. */
export async function renderScreen(element: ReactElement, runtime: AppRuntime) {
  const navigator = {
    open: jest.fn(),
    replace: jest.fn(),
    close: jest.fn(async () => {}),
    selectTab: jest.fn(),
    interceptBack: jest.fn(() => () => {}),
  };
  render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={NO_INSETS}>
        <RawIntlProvider value={intl}>
          <AppProviders runtime={runtime}>
            <ScreenShell
              screenState={{navigator, isFocused: true, hasTabBar: false}}>
              {element}
            </ScreenShell>
          </AppProviders>
        </RawIntlProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
  return {navigator};
}

/** Presses a sheet's button, then ends the closing animation as a phone would. */
export async function pressSheetButton(label: string): Promise<void> {
  const sheet = await screen.findByTestId('sheet');
  fireEvent.press(within(sheet).getAllByText(label).at(-1) ?? sheet);
  await act(async () => screen.UNSAFE_getByType(Dialog).props.onDismiss());
}
