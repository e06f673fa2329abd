import {
  OptionsModalPresentationStyle,
  type Options,
} from 'react-native-navigation';
import {fonts, themes, type Theme} from '../../helpers/theme';
import {DARK_ROUTE_NAMES, type RouteName} from '../../services/routes';

/** The colours of the native views around one screen. */
export function getScreenOptions(theme: Theme, hasTabBar: boolean): Options {
  return {
    layout: {
      backgroundColor: theme.background,
      componentBackgroundColor: theme.background,
    },
    statusBar: {style: theme.scheme === 'dark' ? 'light' : 'dark'},
    navigationBar: {
      backgroundColor: hasTabBar ? theme.surface : theme.background,
    },
  };
}

export function getRouteTheme(name: RouteName, appTheme: Theme): Theme {
  return DARK_ROUTE_NAMES.includes(name) ? themes.dark : appTheme;
}

export function getTabBarOptions(theme: Theme): Options {
  return {
    bottomTabs: {backgroundColor: theme.surface, borderColor: theme.border},
  };
}

export function getTabOptions(theme: Theme): Options {
  return {
    bottomTab: {
      iconColor: theme.textMuted,
      textColor: theme.textMuted,
      selectedIconColor: theme.accent,
      selectedTextColor: theme.accent,
    },
  };
}

export function getDefaultOptions(theme: Theme): Options {
  const {layout, statusBar, navigationBar} = getScreenOptions(theme, true);
  return {
    layout: {...layout, orientation: ['portrait']},
    // Screens draw their own header and pad it by the safe area.
    topBar: {visible: false},
    statusBar: {...statusBar, drawBehind: true, backgroundColor: 'transparent'},
    navigationBar,
    bottomTabs: {
      ...getTabBarOptions(theme).bottomTabs,
      borderWidth: 1,
      // iOS 26 would otherwise put the end of each screen under the bar.
      drawBehind: false,
      elevation: 0,
      titleDisplayMode: 'alwaysShow',
      animateTabSelection: false,
      tabsAttachMode: 'onSwitchToTab',
    },
    bottomTab: {
      ...getTabOptions(theme).bottomTab,
      fontFamily: fonts.medium,
      fontSize: 11,
      selectedFontSize: 11,
      popToRoot: true,
    },
    hardwareBackButton: {bottomTabsOnPress: 'first'},
    modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
    modal: {swipeToDismiss: false},
  };
}
