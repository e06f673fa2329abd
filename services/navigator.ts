import {createContext, useContext} from 'react';
import type {RouteName, RouteProps, TabName} from './routes';

/** Navigation from one screen. */
export interface Navigator {
  open<Name extends RouteName>(name: Name, props: RouteProps[Name]): void;
  /** From a modal: shows the modal route `name` in place of this screen. */
  replace<Name extends RouteName>(name: Name, props: RouteProps[Name]): void;
  /** Pops this screen, or dismisses it if it is the root of a modal. */
  close(): Promise<void>;
  /** Dismisses every modal and shows the tab's first screen. */
  selectTab(name: TabName): void;
  /** Calls `handler` in place of Android's back action until unsubscribed. */
  interceptBack(handler: () => void): () => void;
}

export interface ScreenState {
  navigator: Navigator;
  /** False while another screen or tab covers this one. */
  isFocused: boolean;
  /** True when the tab bar, not the screen, clears the bottom safe area. */
  hasTabBar: boolean;
}

export const ScreenContext = createContext<ScreenState | null>(null);

export function useScreenState(): ScreenState {
  const screenState = useContext(ScreenContext);
  if (screenState === null) {
    throw new Error('useScreenState requires a ScreenContext provider');
  }
  return screenState;
}

export function useNavigator(): Navigator {
  return useScreenState().navigator;
}
