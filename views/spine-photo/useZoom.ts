import {Gesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export interface Size {
  width: number;
  height: number;
}

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, pan and double-tap zoom for content that is centred in `viewport`. */
export function useZoom(content: Size, viewport: Size) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the edges of the content from moving inside the viewport. */
  function clampOffset(offset: number, axis: keyof Size, atScale: number) {
    'worklet';
    const limit = Math.max(0, (content[axis] * atScale - viewport[axis]) / 2);
    return clamp(offset, -limit, limit);
  }

  /** Scales by `factor` about a point measured from the viewport's centre. */
  function getZoomedState(factor: number, focusX: number, focusY: number) {
    'worklet';
    const nextScale = clamp(scale.get() * factor, 1, MAX_SCALE);
    const change = nextScale / scale.get();
    return {
      nextScale,
      nextX: clampOffset(
        focusX + (offsetX.get() - focusX) * change,
        'width',
        nextScale,
      ),
      nextY: clampOffset(
        focusY + (offsetY.get() - focusY) * change,
        'height',
        nextScale,
      ),
    };
  }

  function animateZoom(factor: number, focusX: number, focusY: number) {
    'worklet';
    const {nextScale, nextX, nextY} = getZoomedState(factor, focusX, focusY);
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(nextX));
    offsetY.set(withTiming(nextY));
  }

  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
    const {nextScale, nextX, nextY} = getZoomedState(
      scaleChange,
      focalX - viewport.width / 2,
      focalY - viewport.height / 2,
    );
    scale.set(nextScale);
    offsetX.set(nextX);
    offsetY.set(nextY);
  });
  const pan = Gesture.Pan().onChange(({changeX, changeY}) => {
    offsetX.set(clampOffset(offsetX.get() + changeX, 'width', scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, 'height', scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({x, y}) => {
      const factor = scale.get() > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE;
      animateZoom(factor, x - viewport.width / 2, y - viewport.height / 2);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    zoomBy: (factor: number) => animateZoom(factor, 0, 0),
  };
}
