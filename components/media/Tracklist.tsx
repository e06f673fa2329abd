import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {createStylesHook} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import type {ReleaseFields} from '../../recognition/release';
import {selectIsOnline} from '../../store/connectivity';
import {useAppSelector} from '../../store/store';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {SectionTitle} from '../SectionTitle';
import {Skeleton} from '../Skeleton';
import {DiscogsCredit} from './DiscogsCredit';
import {messages} from './messages';
import {getTracklistRows, type TracklistRow} from './tracklistRows';
import {useRecordMedia} from './useRecordMedia';

const SKELETON_WIDTHS = ['70%', '50%', '62%', '44%'] as const;

function TrackRow({row}: {row: TracklistRow}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  if (row.kind === 'side' || row.kind === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionTitle>
          {row.kind === 'side'
            ? formatMessage(messages.side, {side: row.side})
            : row.title}
        </SectionTitle>
      </View>
    );
  }
  const {position, title, duration} = row.track;
  return (
    <View accessible style={styles.track}>
      <AppText variant="mono" color="textMuted" style={styles.position}>
        {position}
      </AppText>
      <AppText
        variant={row.kind === 'index' ? 'bodyStrong' : 'body'}
        style={[styles.title, row.kind === 'subTrack' && styles.subTrack]}>
        {title}
      </AppText>
      <AppText variant="mono" color="textMuted">
        {duration}
      </AppText>
    </View>
  );
}

/** Rendered instead of the tracks when there are none. */
function TracklistStatus({
  release,
  query,
}: {
  release: ReleaseFields;
  query: ReturnType<typeof useRecordMedia>;
}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const isOnline = useAppSelector(selectIsOnline);
  if (release.releaseId === null) {
    return (
      <Notice icon="edit" message={formatMessage(messages.tracklistUnlinked)} />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon="disconnect"
        message={formatMessage(commonMessages.needsConnection)}
      />
    );
  }
  if (query.isPending || query.isFetching) {
    return (
      <View
        role="progressbar"
        aria-label={formatMessage(commonMessages.loading)}>
        {SKELETON_WIDTHS.map(width => (
          <View key={width} style={styles.track}>
            <Skeleton style={[styles.skeleton, {width}]} />
          </View>
        ))}
      </View>
    );
  }
  if (query.isError || query.data.discogsStatus === 'unavailable') {
    return (
      <Notice
        icon="warning"
        message={formatMessage(messages.tracklistFailed)}
        trailing={
          <Button
            variant="text"
            isCompact
            label={formatMessage(commonMessages.retry)}
            onPress={query.refetch}
          />
        }
      />
    );
  }
  return (
    <Notice icon="info-circle" message={formatMessage(messages.noTracklist)} />
  );
}

export function Tracklist({release}: {release: ReleaseFields}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const isOnline = useAppSelector(selectIsOnline);
  const query = useRecordMedia(release);
  const rows = isOnline ? getTracklistRows(query.data?.tracklist ?? []) : [];
  const title = (
    <SectionTitle>{formatMessage(messages.tracklist)}</SectionTitle>
  );

  if (rows.length === 0) {
    return (
      <View style={styles.status}>
        {title}
        <TracklistStatus release={release} query={query} />
      </View>
    );
  }
  return (
    <View>
      {'track' in rows[0] && title}
      {rows.map((row, index) => (
        <TrackRow key={index} row={row} />
      ))}
      <DiscogsCredit releaseId={release.releaseId} />
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  status: {gap: 8},
  heading: {paddingTop: 8},
  track: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
  },
  position: {minWidth: 24},
  title: {flex: 1},
  subTrack: {paddingLeft: 16},
  skeleton: {height: 14},
}));
