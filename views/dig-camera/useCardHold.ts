import {useEffect, useState, useSyncExternalStore} from 'react';
import {useIsPreviewPlaying} from '../../components/media/useIsPreviewPlaying';
import type {DigController} from '../../dig/digController';

/** Long enough to move a thumb from one of the card's buttons to another. */
const HOLD_AFTER_TOUCH_MS = 1500;

/** Holds the card still while it is touched or its preview plays. */
export function useCardHold({store}: DigController) {
  const {card} = useSyncExternalStore(store.subscribe, store.getState);
  const [touchPhase, setTouchPhase] = useState<'none' | 'down' | 'lifted'>(
    'none',
  );
  const isPlaying = useIsPreviewPlaying(
    card?.kind === 'result' ? card.candidate.release.releaseId : null,
  );
  const isHeld = isPlaying || touchPhase !== 'none';

  useEffect(() => (isHeld ? store.holdCard() : undefined), [store, isHeld]);

  useEffect(() => {
    if (touchPhase === 'lifted') {
      const timer = setTimeout(
        () => setTouchPhase('none'),
        HOLD_AFTER_TOUCH_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [touchPhase]);

  return {
    onTouchStart: () => setTouchPhase('down'),
    onTouchEnd: () => setTouchPhase('lifted'),
    onTouchCancel: () => setTouchPhase('lifted'),
  };
}
