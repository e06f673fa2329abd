import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import type {Queries} from '../../database/database';
import type {VinylRecord} from '../../database/schema/records';
import {useLiveQuery} from '../../database/useLiveQuery';
import {
  getUnpushedWantIds,
  WANTLIST_QUEUE_TABLES,
} from '../../database/wantlistQueue';
import type {DiscogsConnection} from '../../store/discogs';
import {Icon} from '../Icon';
import {messages} from './messages';
import {useActiveConnection} from './useActiveConnection';

const MARKS = {
  pending: {
    icon: 'cloud-sync',
    color: 'textMuted',
    label: messages.wantPending,
  },
  refused: {icon: 'warning', color: 'danger', label: messages.wantRefused},
  unlinked: {icon: 'mobile', color: 'textMuted', label: messages.wantUnlinked},
} as const;

type WantedRecord = Pick<VinylRecord, 'id' | 'releaseId'>;

function getMark(
  {releaseId}: WantedRecord,
  {wantlist}: DiscogsConnection,
  isUnpushed: boolean,
) {
  if (releaseId === null) {
    return MARKS.unlinked;
  }
  if (isUnpushed || wantlist.pendingReleaseIds.includes(releaseId)) {
    return MARKS.pending;
  }
  return wantlist.refusedReleaseIds.includes(releaseId) ? MARKS.refused : null;
}

function Mark(props: {record: WantedRecord; connection: DiscogsConnection}) {
  const {record, connection} = props;
  const {formatMessage} = useIntl();
  const {data: unpushedIds = []} = useLiveQuery(
    useCallback(
      (queries: Queries) => getUnpushedWantIds(queries, record.id),
      [record.id],
    ),
    WANTLIST_QUEUE_TABLES,
  );
  const mark = getMark(record, connection, unpushedIds.length > 0);
  return (
    mark && (
      <View role="img" aria-label={formatMessage(mark.label)}>
        <Icon name={mark.icon} size={18} color={mark.color} />
      </View>
    )
  );
}

/** Marks a wanted record that is not on the connected Discogs wantlist. */
export function WantlistSyncIcon({record}: {record: WantedRecord}) {
  const connection = useActiveConnection();
  return connection && <Mark record={record} connection={connection} />;
}
