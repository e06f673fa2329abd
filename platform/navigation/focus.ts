import {EventEmitter} from 'eventemitter3';
import {useSyncExternalStore} from 'react';
import {Navigation} from 'react-native-navigation';

const focusedComponentIds = new Set<string>();
const events = new EventEmitter<{change: []}>();

/** Starts before any screen, which can appear before React has mounted it. */
export function trackFocus(): void {
  Navigation.events().registerComponentDidAppearListener(({componentId}) => {
    focusedComponentIds.add(componentId);
    events.emit('change');
  });
  Navigation.events().registerComponentDidDisappearListener(({componentId}) => {
    focusedComponentIds.delete(componentId);
    events.emit('change');
  });
}

function subscribeToFocus(listener: () => void): () => void {
  events.on('change', listener);
  return () => {
    events.off('change', listener);
  };
}

export function useIsFocused(componentId: string): boolean {
  return useSyncExternalStore(subscribeToFocus, () =>
    focusedComponentIds.has(componentId),
  );
}
