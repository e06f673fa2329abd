import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Cover} from '../../components/cover/Cover';
import {useRecordActions} from '../../components/records/useRecordActions';
import {Touchable} from '../../components/Touchable';
import type {VinylRecord} from '../../database/schema/records';
import {messages} from './messages';
import {GRID_GAP} from './useGridLayout';

export function RecordTile({
  record,
  coverSize,
}: {
  record: VinylRecord;
  coverSize: number;
}) {
  const {formatMessage} = useIntl();
  const {pressableProps} = useRecordActions(record);
  const {title, artist} = record;
  return (
    <Touchable
      aria-label={formatMessage(messages.recordLabel, {title, artist})}
      style={styles.tile}
      {...pressableProps}>
      <Cover release={record} size={coverSize} />
      <AppText variant="captionStrong" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {artist}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {paddingHorizontal: GRID_GAP / 2, paddingBottom: 14},
  title: {marginTop: 6},
});
