import {useIntl, type MessageDescriptor} from 'react-intl';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {StatusLine} from '../../components/StatusLine';
import {useToast} from '../../components/useToast';
import {retryRejectedChanges} from '../../database/syncQueue';
import {createStylesHook, type ColorName} from '../../helpers/theme';
import {selectIsOnline} from '../../store/connectivity';
import {useRuntime} from '../../store/runtime';
import {useAppSelector, type RootState} from '../../store/store';
import {
  requestSync,
  selectLastSyncedAt,
  selectSyncPhase,
} from '../../store/syncStatus';
import {messages} from './messages';
import {RowCounts} from './RowCounts';
import type {AccountCounts} from './useAccountCounts';

interface StatusDisplay {
  icon: IconName;
  color: ColorName;
  title: MessageDescriptor;
  description: MessageDescriptor;
}

const STATUS_DISPLAYS = {
  offline: {
    icon: 'disconnect',
    color: 'textMuted',
    title: messages.offline,
    description: messages.waiting,
  },
  failed: {
    icon: 'exclamation-circle',
    color: 'danger',
    title: messages.failed,
    description: messages.waiting,
  },
  sending: {
    icon: 'cloud-upload',
    color: 'accent',
    title: messages.syncing,
    description: messages.pending,
  },
  checking: {
    icon: 'cloud-sync',
    color: 'accent',
    title: messages.syncing,
    description: messages.checking,
  },
  synced: {
    icon: 'check-circle',
    color: 'owned',
    title: messages.synced,
    description: messages.syncedAt,
  },
} satisfies Record<string, StatusDisplay>;

function selectStatus(
  state: RootState,
  pendingCount: number,
): keyof typeof STATUS_DISPLAYS {
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectSyncPhase(state) === 'failed') {
    return 'failed';
  }
  if (pendingCount > 0) {
    return 'sending';
  }
  return selectSyncPhase(state) === 'syncing' ||
    selectLastSyncedAt(state) === null
    ? 'checking'
    : 'synced';
}

export function SyncCard({counts}: {counts: AccountCounts}) {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const {database, store} = useRuntime();
  const {runAction} = useToast();
  const status = useAppSelector(state =>
    selectStatus(state, counts.pendingCount),
  );
  const isSyncing = useAppSelector(selectSyncPhase) === 'syncing';
  const syncedAt = useAppSelector(selectLastSyncedAt);
  const {icon, color, title, description} = STATUS_DISPLAYS[status];

  async function syncNow() {
    await database.write(retryRejectedChanges);
    store.dispatch(requestSync());
  }

  return (
    <Card>
      <StatusLine
        icon={icon}
        color={color}
        text={formatMessage(title)}
        detail={formatMessage(description, {...counts, syncedAt})}
      />
      {counts.rejectedCount > 0 && (
        <Notice
          icon="exclamation-circle"
          isError
          message={formatMessage(messages.rejected, counts)}
        />
      )}
      <View style={styles.divider} />
      <RowCounts counts={counts} />
      <Button
        variant="secondary"
        isCompact
        icon="sync"
        label={formatMessage(messages.syncNow)}
        isBusy={isSyncing}
        isDisabled={status === 'offline'}
        onPress={() => runAction(syncNow)}
      />
    </Card>
  );
}

const useStyles = createStylesHook(theme => ({
  divider: {height: 1, backgroundColor: theme.border},
}));
