import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {joinDetails} from '../helpers/format';
import {AppText} from './AppText';
import {Cover, type CoverRelease} from './cover/Cover';
import {Touchable, type TouchableProps} from './Touchable';

interface ReleaseRowProps extends Pick<
  TouchableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  release: CoverRelease & {year?: number | null};
  /** A third line, in the catalogue-number typeface. */
  details?: string;
  /** Part of the pressable area: a chip or a short text. */
  badge?: ReactNode;
  /** Outside the pressable area: a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Has no horizontal padding; the list or card supplies it. */
export function ReleaseRow({
  release,
  details,
  badge,
  trailing,
  onPress,
  ...touchableProps
}: ReleaseRowProps) {
  const content = (
    <>
      <Cover release={release} size={52} />
      <View style={styles.names}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {release.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {joinDetails(release.artist, release.year)}
        </AppText>
        {Boolean(details) && (
          <AppText variant="mono" color="textMuted" numberOfLines={2}>
            {details}
          </AppText>
        )}
      </View>
      {badge}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          style={styles.content}
          {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 7,
  },
  names: {flex: 1},
});
