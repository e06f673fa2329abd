import {useIntl, type MessageDescriptor} from 'react-intl';
import {useLiveQuery} from '../../database/useLiveQuery';
import {
  getUnpushedWantIds,
  WANTLIST_QUEUE_TABLES,
} from '../../database/wantlistQueue';
import type {ColorName} from '../../helpers/theme';
import {selectIsOnline} from '../../store/connectivity';
import {
  selectIsServerUnreachable,
  type DiscogsConnection,
} from '../../store/discogs';
import {useAppSelector} from '../../store/store';
import {selectSyncPhase} from '../../store/syncStatus';
import type {IconName} from '../Icon';
import {messages} from './messages';

/** The state of the wantlist mirror in one line, most urgent first. */
export function useWantlistSummary(connection: DiscogsConnection) {
  const {formatMessage} = useIntl();
  const isOnline = useAppSelector(selectIsOnline);
  const isUnreachable = useAppSelector(
    state =>
      selectIsServerUnreachable(state) || selectSyncPhase(state) === 'failed',
  );
  const {data: unpushedIds = []} = useLiveQuery(
    getUnpushedWantIds,
    WANTLIST_QUEUE_TABLES,
  );
  const {isReading, readAt, pendingReleaseIds, refusedReleaseIds} =
    connection.wantlist;
  const pendingCount = new Set([...unpushedIds, ...pendingReleaseIds]).size;
  const isBusy = pendingCount > 0 || isReading || readAt === null;

  const createSummary = (
    icon: IconName,
    color: ColorName,
    message: MessageDescriptor,
    count = pendingCount,
  ) => ({icon, color, text: formatMessage(message, {count})});

  if (connection.isRevoked) {
    return createSummary('warning', 'danger', messages.revoked);
  }
  if (!isOnline) {
    return createSummary('disconnect', 'textMuted', messages.wantlistOffline);
  }
  if (isUnreachable || (isBusy && connection.delay === 'unavailable')) {
    return createSummary('warning', 'wanted', messages.wantlistUnreachable);
  }
  if (isBusy && connection.delay === 'rateLimited') {
    return createSummary('clock-circle', 'wanted', messages.wantlistDelayed);
  }
  if (isBusy) {
    const isSending = pendingCount > 0 && readAt !== null;
    const message = isSending
      ? messages.wantlistPending
      : messages.wantlistSyncing;
    return createSummary('sync', 'textMuted', message);
  }
  if (refusedReleaseIds.length > 0) {
    const count = refusedReleaseIds.length;
    return createSummary('warning', 'danger', messages.wantlistRefused, count);
  }
  return createSummary('check-circle', 'owned', messages.wantlistSynced);
}
