import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface StatusLineProps {
  icon: IconName;
  color?: ColorName;
  text: string;
  detail: string;
}

export function StatusLine({
  icon,
  color = 'textMuted',
  text,
  detail,
}: StatusLineProps) {
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{text}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14},
  texts: {flex: 1},
});
