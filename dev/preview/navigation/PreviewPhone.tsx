import {memo, useMemo, useState, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {AppRoot} from '../../../navigation/AppRoot';
import type {AppRuntime} from '../../../store/runtime';
import type {PreviewNavigation, ScreenEntry} from './previewNavigation';
import {PreviewTabBar} from './PreviewTabBar';

const SAFE_AREA_INSETS = {top: 50, bottom: 30, left: 0, right: 0};

interface PreviewScreenProps {
  entry: ScreenEntry;
  isFocused: boolean;
  runtimePromise: Promise<AppRuntime>;
}

/** Mounts when first focused and then stays mounted, as on a phone. */
const PreviewScreen = memo(function LazyScreen({
  entry,
  isFocused,
  runtimePromise,
}: PreviewScreenProps) {
  const [isMounted, setIsMounted] = useState(false);
  if (isFocused && !isMounted) {
    setIsMounted(true);
  }
  const screenState = useMemo(
    () => ({
      navigator: entry.navigator,
      isFocused,
      hasTabBar: entry.tabName !== null,
    }),
    [entry, isFocused],
  );
  return (
    isMounted && (
      <div
        data-screen={isFocused ? 'focused' : 'covered'}
        style={isFocused ? SCREEN_STYLE : COVERED_SCREEN_STYLE}>
        <AppRoot
          runtimePromise={runtimePromise}
          route={entry.route}
          screenState={screenState}
        />
      </div>
    )
  );
});

interface PreviewPhoneProps {
  navigation: PreviewNavigation;
  runtime: AppRuntime;
}

export function PreviewPhone({navigation, runtime}: PreviewPhoneProps) {
  const {entries, selectedTab} = useSyncExternalStore(
    navigation.subscribe,
    navigation.getState,
  );
  const runtimePromise = useMemo(() => Promise.resolve(runtime), [runtime]);
  const focusedEntry = navigation.getFocusedEntry();
  return (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <View style={styles.fill}>
        <View role="main" style={styles.fill}>
          {entries.map(entry => (
            <PreviewScreen
              key={entry.id}
              entry={entry}
              isFocused={entry === focusedEntry}
              runtimePromise={runtimePromise}
            />
          ))}
        </View>
        {focusedEntry.tabName !== null && (
          <StoreProvider store={runtime.store}>
            <PreviewTabBar
              selectedTab={selectedTab}
              onSelect={focusedEntry.navigator.selectTab}
            />
          </StoreProvider>
        )}
      </View>
    </SafeAreaInsetsContext>
  );
}

const SCREEN_STYLE = {position: 'absolute', inset: 0, display: 'flex'} as const;
const COVERED_SCREEN_STYLE = {...SCREEN_STYLE, visibility: 'hidden'} as const;

const styles = StyleSheet.create({fill: {flex: 1}});
