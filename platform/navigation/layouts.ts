import {Appearance, type ImageRequireSource} from 'react-native';
import type {Layout, LayoutRoot} from 'react-native-navigation';
import {themes, type Theme} from '../../helpers/theme';
import {intl} from '../../i18n/intl';
import type {Route} from '../../navigation/AppRoot';
import {TABS} from '../../navigation/tabs';
import {TAB_NAMES, type TabName} from '../../services/routes';
import {getRouteTheme, getScreenOptions} from './options';

export const TAB_BAR_ID = 'TabBar';

/** Drawn by tools/icons/drawIcons.ts. */
const TAB_ICONS: Record<TabName, ImageRequireSource> = {
  Shelf: require('../../assets/tabs/appstore.png'),
  Dig: require('../../assets/tabs/scan.png'),
  Wantlist: require('../../assets/tabs/heart.png'),
  Journal: require('../../assets/tabs/book.png'),
};

/** Where a screen is in the native hierarchy. */
export type Placement = 'tabStack' | 'modalRoot' | 'modalStack';

export interface ScreenProps {
  route: Route;
  placement: Placement;
}

export function getTabStackId(name: TabName): string {
  return `${name}Stack`;
}

/** `Appearance` includes the override in Settings; see `syncTheme`. */
export function getAppTheme(): Theme {
  return Appearance.getColorScheme() === 'light' ? themes.light : themes.dark;
}

export function createScreenLayout(
  route: Route,
  placement: Placement,
): Layout<ScreenProps> {
  const theme = getRouteTheme(route.name, getAppTheme());
  return {
    component: {
      name: route.name,
      passProps: {route, placement},
      options: getScreenOptions(theme, placement === 'tabStack'),
    },
  };
}

export function createRootLayout(): LayoutRoot {
  const children = TAB_NAMES.map(name => ({
    stack: {
      id: getTabStackId(name),
      children: [createScreenLayout({name, props: {}}, 'tabStack')],
      options: {
        bottomTab: {
          text: intl.formatMessage(TABS[name].title),
          icon: TAB_ICONS[name],
        },
      },
    },
  }));
  return {root: {bottomTabs: {id: TAB_BAR_ID, children}}};
}
