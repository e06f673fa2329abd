import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';
import {Cover, type CoverRelease} from './Cover';
import {Disc} from './Disc';

// How far the disc shows beyond the sleeve, as a fraction of the sleeve's size.
const RESTING_OFFSET = 0.42;
const PLAYING_OFFSET = 0.54;

interface SleeveWithDiscProps {
  release: CoverRelease;
  /** The sleeve's side; the whole is 1.5 times as wide. */
  size: number;
  isPlaying?: boolean;
}

export function SleeveWithDisc({
  release,
  size,
  isPlaying,
}: SleeveWithDiscProps) {
  const offset = size * (isPlaying ? PLAYING_OFFSET : RESTING_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withSpring(offset)}],
  }));
  return (
    <View style={[styles.stage, {width: size * 1.5}]}>
      <Animated.View style={[styles.disc, {left: size * 0.04}, slideStyle]}>
        <Disc size={size * 0.95} isSpinning={isPlaying} />
      </Animated.View>
      <Cover release={release} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {alignSelf: 'center', justifyContent: 'center'},
  disc: {position: 'absolute'},
});
