import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {BlankSleeve} from './BlankSleeve';

interface SleeveFanProps {
  /** From back to front. */
  sleeves: readonly {
    albumKey: string;
    translateX: number;
    translateY?: number;
    rotate: string;
  }[];
  sleeveSize: number;
  /** Must set the size, because the sleeves are positioned absolutely. */
  style: StyleProp<ViewStyle>;
}

export function SleeveFan({sleeves, sleeveSize, style}: SleeveFanProps) {
  return (
    <View style={style}>
      {sleeves.map(({albumKey, translateX, translateY = 0, rotate}) => (
        <BlankSleeve
          key={albumKey}
          albumKey={albumKey}
          size={sleeveSize}
          style={[
            styles.sleeve,
            {transform: [{translateX}, {translateY}, {rotate}]},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({sleeve: {position: 'absolute'}});
