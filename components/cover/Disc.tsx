import {useEffect} from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme, type ColorName} from '../../helpers/theme';

// 33⅓ revolutions a minute.
const REVOLUTION_MS = 1800;
const GROOVE_RADII = Array.from({length: 13}, (_, index) => 22 + index * 2.1);

interface DiscProps {
  size: number;
  labelColor?: ColorName;
  isSpinning?: boolean;
}

export function Disc({size, labelColor = 'accent', isSpinning}: DiscProps) {
  const theme = useTheme();
  const angle = useSharedValue(0);
  useEffect(() => {
    if (isSpinning) {
      const timing = {duration: REVOLUTION_MS, easing: Easing.linear};
      angle.set(withRepeat(withTiming(angle.get() + 360, timing), -1));
    }
    return () => cancelAnimation(angle);
  }, [angle, isSpinning]);
  const spinStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${angle.get()}deg`}],
  }));

  return (
    <Animated.View aria-hidden style={[{width: size, height: size}, spinStyle]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle
          cx={50}
          cy={50}
          r={49.6}
          fill="#0B0A09"
          stroke="#5A5048"
          strokeWidth={0.7}
        />
        <G fill="#FFFFFF" opacity={0.09}>
          <Path d="M50 50 66.8 4A49 49 0 0 1 94.4 29.3zM50 50 33.2 96A49 49 0 0 1 5.6 70.7z" />
          <Path d="M50 50 78.1 9.9A49 49 0 0 1 87.5 18.5zM50 50 21.9 90.1A49 49 0 0 1 12.5 81.5z" />
        </G>
        <G fill="none" stroke="#FFFFFF" strokeOpacity={0.16} strokeWidth={0.45}>
          {GROOVE_RADII.map(radius => (
            <Circle key={radius} cx={50} cy={50} r={radius} />
          ))}
        </G>
        <Circle cx={50} cy={50} r={16} fill={theme[labelColor]} />
        <Circle cx={50} cy={50} r={1.8} fill={theme.background} />
      </Svg>
    </Animated.View>
  );
}
