import {Appearance} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {TAB_NAMES} from '../../services/routes';
import {selectThemePreference} from '../../store/settings';
import type {AppStore} from '../../store/store';
import {getAppTheme, getTabStackId, TAB_BAR_ID} from './layouts';
import {getDefaultOptions, getTabBarOptions, getTabOptions} from './options';

function applyTabBarTheme(): void {
  const theme = getAppTheme();
  Navigation.setDefaultOptions(getDefaultOptions(theme));
  Navigation.mergeOptions(TAB_BAR_ID, getTabBarOptions(theme));
  for (const name of TAB_NAMES) {
    Navigation.mergeOptions(getTabStackId(name), getTabOptions(theme));
  }
}

/**
 * Gives the theme preference to the system, so that keyboards, pickers and
 * `Appearance` follow it, and keeps the tab bar in the resulting theme.
 */
export function syncTheme(store: AppStore): void {
  let appliedPreference = 'system';
  function applyPreference() {
    const preference = selectThemePreference(store.getState());
    if (preference !== appliedPreference) {
      appliedPreference = preference;
      Appearance.setColorScheme(
        preference === 'system' ? 'unspecified' : preference,
      );
    }
  }

  Appearance.addChangeListener(applyTabBarTheme);
  store.subscribe(applyPreference);
  applyPreference();
  applyTabBarTheme();
}
