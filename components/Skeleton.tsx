import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {createStylesHook, GUTTER, radii} from '../helpers/theme';
import {commonMessages} from '../i18n/commonMessages';

export function Skeleton({style}: {style: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return <Animated.View style={[styles.block, style, pulseStyle]} />;
}

export function SkeletonRows({rowCount = 6}: {rowCount?: number}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  return (
    <View
      role="progressbar"
      aria-label={formatMessage(commonMessages.loading)}
      style={styles.rows}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton style={styles.cover} />
          <View style={styles.lines}>
            <Skeleton style={styles.title} />
            <Skeleton style={styles.subtitle} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  block: {borderRadius: radii.cover, backgroundColor: theme.surfaceRaised},
  rows: {gap: 14, paddingHorizontal: GUTTER, paddingVertical: 7},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  cover: {width: 52, height: 52},
  lines: {flex: 1, gap: 8},
  title: {width: '65%', height: 14},
  subtitle: {width: '40%', height: 12},
}));
