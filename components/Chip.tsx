import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {DigItem} from '../database/schema/digs';
import {getTint, radii, useTheme, type ColorName} from '../helpers/theme';
import {commonMessages} from '../i18n/commonMessages';
import {AppText} from './AppText';

export function Chip({label, color}: {label: string; color: ColorName}) {
  const theme = useTheme();
  return (
    <View style={[styles.chip, {backgroundColor: getTint(theme[color])}]}>
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

export function OutcomeChip({outcome}: {outcome: DigItem['outcome']}) {
  const {formatMessage} = useIntl();
  return (
    <Chip
      label={formatMessage(commonMessages[outcome])}
      color={outcome === 'unknown' ? 'textMuted' : outcome}
    />
  );
}

const styles = StyleSheet.create({
  chip: {paddingHorizontal: 10, paddingVertical: 4, borderRadius: radii.round},
});
