import {Navigation} from 'react-native-navigation';
import {ROUTE_NAMES} from '../../navigation/screens';
import {startApp} from '../../navigation/startApp';
import type {Services} from '../../services/services';
import {trackFocus} from './focus';
import {createRootLayout, getAppTheme} from './layouts';
import {getDefaultOptions} from './options';
import {ScreenHost, type ScreenHostProps} from './ScreenHost';
import {syncTheme} from './syncTheme';

/** Starts the app on `services` and shows the tabs. */
export function launchApp(services: Services): void {
  const runtimePromise = startApp(services);

  function RegisteredScreen(props: Omit<ScreenHostProps, 'runtimePromise'>) {
    return <ScreenHost {...props} runtimePromise={runtimePromise} />;
  }
  for (const name of ROUTE_NAMES) {
    Navigation.registerComponent(name, () => RegisteredScreen);
  }
  trackFocus();

  // Android emits this again for each new activity in the same process.
  let isThemeSynced = false;
  Navigation.events().registerAppLaunchedListener(async () => {
    Navigation.setDefaultOptions(getDefaultOptions(getAppTheme()));
    await Navigation.setRoot(createRootLayout());
    if (!isThemeSynced) {
      isThemeSynced = true;
      syncTheme((await runtimePromise).store);
    }
  });
}
