import {useEffect, useEffectEvent} from 'react';
import {useScreenState} from '../services/navigator';

/** Calls `onBack` in place of Android's back action while the screen is focused. */
export function useBackHandler(onBack: () => void): void {
  const {navigator, isFocused} = useScreenState();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isFocused ? navigator.interceptBack(() => handleBack()) : undefined),
    [navigator, isFocused],
  );
}
