import {
  Component,
  Suspense,
  use,
  type ComponentType,
  type ReactNode,
} from 'react';
import {RawIntlProvider} from 'react-intl';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {intl} from '../i18n/intl';
import type {ScreenState} from '../services/navigator';
import {DARK_ROUTE_NAMES, TAB_NAMES, type RouteName} from '../services/routes';
import type {AppRuntime} from '../store/runtime';
import {AppProviders} from './AppProviders';
import {SCREENS} from './screens';
import {ScreenShell} from './ScreenShell';
import {StartupScreen} from './StartupScreen';

export interface Route {
  name: RouteName;
  props: object;
}

interface AppRootProps {
  runtimePromise: Promise<AppRuntime>;
  route: Route;
  screenState: ScreenState;
}

class StartupBoundary extends Component<{children: ReactNode}> {
  override state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  override render() {
    return this.state.hasFailed ? (
      <StartupScreen hasFailed />
    ) : (
      this.props.children
    );
  }
}

function StartedScreen({runtimePromise, route, screenState}: AppRootProps) {
  const RouteScreen = SCREENS[route.name] as ComponentType<object>;
  return (
    <AppProviders runtime={use(runtimePromise)}>
      <ScreenShell
        screenState={screenState}
        isTabRoot={TAB_NAMES.some(name => name === route.name)}
        isAlwaysDark={DARK_ROUTE_NAMES.includes(route.name)}>
        <RouteScreen {...route.props} />
      </ScreenShell>
    </AppProviders>
  );
}

/** The React root of one screen. The host supplies the safe-area provider. */
export function AppRoot(props: AppRootProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <RawIntlProvider value={intl}>
        <StartupBoundary>
          <Suspense fallback={<StartupScreen hasFailed={false} />}>
            <StartedScreen {...props} />
          </Suspense>
        </StartupBoundary>
      </RawIntlProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
