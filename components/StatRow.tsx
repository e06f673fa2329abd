import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../helpers/theme';
import {AppText} from './AppText';

interface StatRowProps {
  stats: readonly {count: number; label: string; color?: ColorName}[];
  maxLabelFontScale?: number;
}

/** Counts side by side, each above its label. */
export function StatRow({stats, maxLabelFontScale = 2}: StatRowProps) {
  const {formatNumber} = useIntl();
  return (
    <View style={styles.row}>
      {stats.map(({count, label, color}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${count} ${label}`}
          style={styles.stat}>
          <AppText variant="headline" color={color}>
            {formatNumber(count)}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={maxLabelFontScale}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  stat: {flexGrow: 1},
});
