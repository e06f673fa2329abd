import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip, OutcomeChip} from '../../components/Chip';
import {SleeveWithDisc} from '../../components/cover/SleeveWithDisc';
import {PreviewButton} from '../../components/media/PreviewButton';
import {PreviewCredit} from '../../components/media/PreviewCredit';
import {useIsPreviewPlaying} from '../../components/media/useIsPreviewPlaying';
import {isPressingUnknown} from '../../components/records/pressing';
import type {VinylRecord} from '../../database/schema/records';
import {joinDetails} from '../../helpers/format';
import {commonMessages} from '../../i18n/commonMessages';

const SLEEVE_WIDTH_FRACTION = 0.57;
const MAX_SLEEVE_SIZE = 280;
const LONG_TITLE_LENGTH = 36;

export function RecordHeading({record}: {record: VinylRecord}) {
  const {formatMessage} = useIntl();
  const {width} = useWindowDimensions();
  const isPlaying = useIsPreviewPlaying(record.releaseId);
  return (
    <>
      <SleeveWithDisc
        release={record}
        size={Math.min(width * SLEEVE_WIDTH_FRACTION, MAX_SLEEVE_SIZE)}
        isPlaying={isPlaying}
      />
      <View style={styles.titleRow}>
        <View style={styles.names}>
          <AppText
            variant={
              record.title.length > LONG_TITLE_LENGTH ? 'heading' : 'headline'
            }
            role="heading"
            selectable>
            {record.title}
          </AppText>
          <AppText color="textMuted" selectable>
            {record.artist}
          </AppText>
        </View>
        <PreviewButton release={record} />
      </View>
      <View style={styles.pressing}>
        <OutcomeChip outcome={record.status} />
        {isPressingUnknown(record) ? (
          <Chip
            label={formatMessage(commonMessages.pressingNotChecked)}
            color="textMuted"
          />
        ) : (
          <AppText
            variant="mono"
            color="textMuted"
            numberOfLines={2}
            style={styles.pressingLine}>
            {joinDetails(
              ...[record.label, record.catalogNo].map(
                list => list?.split(', ')[0],
              ),
              record.year,
              record.format?.split(', ')[0],
            )}
          </AppText>
        )}
      </View>
      <PreviewCredit release={record} />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 4},
  names: {flex: 1},
  pressing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  pressingLine: {flex: 1},
});
