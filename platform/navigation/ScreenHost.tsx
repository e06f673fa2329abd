import {useEffect, useMemo} from 'react';
import {Navigation} from 'react-native-navigation';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppRoot} from '../../navigation/AppRoot';
import {useSystemTheme} from '../../navigation/useAppTheme';
import type {AppRuntime} from '../../store/runtime';
import {useIsFocused} from './focus';
import type {ScreenProps} from './layouts';
import {createNavigator} from './navigator';
import {getRouteTheme, getScreenOptions} from './options';

export interface ScreenHostProps extends ScreenProps {
  componentId: string;
  runtimePromise: Promise<AppRuntime>;
}

/** Connects one native screen to `AppRoot`. */
export function ScreenHost({
  componentId,
  runtimePromise,
  route,
  placement,
}: ScreenHostProps) {
  const hasTabBar = placement === 'tabStack';
  const isFocused = useIsFocused(componentId);
  const navigator = useMemo(
    () => createNavigator(componentId, placement),
    [componentId, placement],
  );
  const screenState = useMemo(
    () => ({navigator, isFocused, hasTabBar}),
    [navigator, isFocused, hasTabBar],
  );

  // On Android a covered screen's options would restyle the shared system bars.
  const theme = getRouteTheme(route.name, useSystemTheme());
  useEffect(() => {
    if (isFocused) {
      Navigation.mergeOptions(componentId, getScreenOptions(theme, hasTabBar));
    }
  }, [componentId, theme, hasTabBar, isFocused]);

  return (
    <SafeAreaProvider>
      <AppRoot
        runtimePromise={runtimePromise}
        route={route}
        screenState={screenState}
      />
    </SafeAreaProvider>
  );
}
