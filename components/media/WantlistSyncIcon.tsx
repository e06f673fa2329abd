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

const SYNC_ICONS = {
  pending: {
    icon: 'cloud-sync',
    color: 'textMuted',
    label: messages.wantPending,
  },
  refused: {icon: 'warning', color: 'danger', label: messages.wantRefused},
  unlinked: {icon: 'mobile', color: 'textMuted', label: messages.wantUnlinked},
} as const;

type WantedRecord = Pick<VinylRecord, 'id' | 'releaseId'>;

function getSyncIcon(
  {releaseId}: WantedRecord,
  {wantlist}: DiscogsConnection,
  isUnpushed: boolean,
) {
  if (releaseId === null) {
    return SYNC_ICONS.unlinked;
  }
  if (isUnpushed || wantlist.pendingReleaseIds.includes(releaseId)) {
    return SYNC_ICONS.pending;
  }
  return wantlist.refusedReleaseIds.includes(releaseId)
    ? SYNC_ICONS.refused
    : null;
}

function ConnectedSyncIcon(props: {
  record: WantedRecord;
  connection: DiscogsConnection;
}) {
  const {record, connection} = props;
  const {formatMessage} = useIntl();
  const {data: unpushedIds = []} = useLiveQuery(
    useCallback(
      (queries: Queries) => getUnpushedWantIds(queries, record.id),
      [record.id],
    ),
    WANTLIST_QUEUE_TABLES,
  );
  const syncIcon = getSyncIcon(record, connection, unpushedIds.length > 0);
  return (
    syncIcon && (
      <View role="img" aria-label={formatMessage(syncIcon.label)}>
        <Icon name={syncIcon.icon} size={18} color={syncIcon.color} />
      </View>
    )
  );
}

/** Marks a wanted record that is not on the connected Discogs wantlist. */
export function WantlistSyncIcon({record}: {record: WantedRecord}) {
  const connection = useActiveConnection();
  return (
    connection && <ConnectedSyncIcon record={record} connection={connection} />
  );
}
