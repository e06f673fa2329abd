import {StyleSheet, View} from 'react-native';
import {radii, useTheme} from '../helpers/theme';

const SIZES = {
  thin: {height: 8, gap: 4, pulseWidths: {owned: [44], wanted: [12, 12]}},
  thick: {height: 10, gap: 6, pulseWidths: {owned: [36], wanted: [10, 10]}},
};

interface BuzzPatternProps {
  outcome: 'owned' | 'wanted';
  size: keyof typeof SIZES;
}

/** Draws one bar for each pulse of the outcome's haptic pattern. */
export function BuzzPattern({outcome, size}: BuzzPatternProps) {
  const backgroundColor = useTheme()[outcome];
  const {height, gap, pulseWidths} = SIZES[size];
  return (
    <View style={[styles.pattern, {gap}]}>
      {pulseWidths[outcome].map((width, index) => (
        <View
          key={index}
          style={[styles.pulse, {width, height, backgroundColor}]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: {flexDirection: 'row'},
  pulse: {borderRadius: radii.round},
});
