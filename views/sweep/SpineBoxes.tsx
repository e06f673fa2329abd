import {useLayoutEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Polygon} from 'react-native-svg';
import {mapFramePointToView} from '../../components/camera/frameToView';
import {useTheme, type ColorName} from '../../helpers/theme';
import type {Point, Size} from '../../recognition/frame';
import type {SpineStatus} from '../../sweep/captureRecorder';
import type {SweepProgress} from '../../sweep/sweepSession';

const STATUS_COLORS: Record<SpineStatus, ColorName> = {
  pending: 'textMuted',
  matched: 'owned',
  unsure: 'wanted',
};

interface SpineBoxesProps {
  progress: SweepProgress;
  viewSize: Size;
}

/**
 * Outlines the spines of the latest frame. OCR lags the live picture by most of
 * a second, so the outlines move with the shelf at its measured velocity.
 */
export function SpineBoxes({progress, viewSize}: SpineBoxesProps) {
  const {boxes, frameSize, frameTimeMs, velocity} = progress;
  const theme = useTheme();
  const mapPoint = (point: Point) =>
    mapFramePointToView(point, frameSize, viewSize);
  const frameWidth =
    mapPoint({x: frameSize.width, y: 0}).x - mapPoint({x: 0, y: 0}).x;
  const pointsPerMs = (-velocity * frameWidth) / 1000;

  const translateX = useSharedValue(0);
  useLayoutEffect(() => {
    // The next frame's result takes about as long again to arrive.
    const latencyMs = Date.now() - frameTimeMs;
    translateX.set(pointsPerMs * latencyMs);
    translateX.set(
      withTiming(2 * pointsPerMs * latencyMs, {
        duration: latencyMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [frameTimeMs, pointsPerMs, translateX]);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}],
  }));

  return (
    <Animated.View aria-hidden style={[styles.boxes, motionStyle]}>
      <Svg width={viewSize.width} height={viewSize.height}>
        {boxes.map(({trackId, outline, status}) => (
          <Polygon
            key={trackId}
            testID={`spine-box-${status}`}
            points={outline
              .map(mapPoint)
              .map(({x, y}) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={theme[STATUS_COLORS[status]]}
            strokeWidth={boxes.length > 20 ? 1 : 2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  boxes: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
