import {useLayoutEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {mapFramePointToView} from '../../components/camera/frameToView';
import {useTheme, type ColorName} from '../../helpers/theme';
import type {Point, Size} from '../../recognition/frame';
import type {SpineStatus} from '../../sweep/captureRecorder';
import type {SpineBox, SweepProgress} from '../../sweep/sweepSession';

const STATUS_COLORS: Record<SpineStatus, ColorName> = {
  pending: 'textMuted',
  matched: 'owned',
  unsure: 'wanted',
};

/** More boxes than this are only a few points wide, and get thin strokes. */
const MAX_WIDE_BOX_COUNT = 20;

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
  const getPath = (pathBoxes: SpineBox[]) =>
    pathBoxes
      .map(
        ({outline}) =>
          `M${outline
            .map(mapPoint)
            .map(({x, y}) => `${x} ${y}`)
            .join('L')}Z`,
      )
      .join('');
  const strokeWidth = boxes.length > MAX_WIDE_BOX_COUNT ? 1 : 2;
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
        {/* A dark edge keeps the colours visible on light spines. */}
        <Path
          d={getPath(boxes)}
          fill="none"
          stroke={theme.scrim}
          strokeWidth={2 * strokeWidth}
          strokeLinejoin="round"
        />
        {Object.entries(STATUS_COLORS).map(([status, color]) => (
          <Path
            key={status}
            d={getPath(boxes.filter(box => box.status === status))}
            fill="none"
            stroke={theme[color]}
            strokeWidth={strokeWidth}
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
