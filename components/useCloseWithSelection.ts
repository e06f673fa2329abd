import {useRef} from 'react';
import {useNavigator} from '../services/navigator';

/**
 * Returns a function that closes the screen, then calls `onSelect`. Calls made
 * while the screen closes are ignored.
 */
export function useCloseWithSelection<Selection>(
  onSelect: (selection: Selection) => void,
): (selection: Selection) => Promise<void> {
  const navigator = useNavigator();
  const hasSelection = useRef(false);
  return async selection => {
    if (!hasSelection.current) {
      hasSelection.current = true;
      await navigator.close();
      onSelect(selection);
    }
  };
}
