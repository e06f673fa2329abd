import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {StatusLine} from '../../components/StatusLine';
import {selectIsOnline} from '../../store/connectivity';
import {
  selectIsServerUnreachable,
  type CollectionImport,
  type DiscogsConnection,
} from '../../store/discogs';
import {useAppSelector, type RootState} from '../../store/store';
import {deleteImport} from '../../sync/discogs/connection';
import {messages} from './messages';
import {useDiscogsAction} from './useDiscogsAction';

function selectHint(state: RootState, {isRevoked, delay}: DiscogsConnection) {
  if (isRevoked) {
    return messages.importRevoked;
  }
  if (!selectIsOnline(state)) {
    return messages.importOffline;
  }
  if (delay === 'unavailable' || selectIsServerUnreachable(state)) {
    return messages.importUnavailable;
  }
  return delay === 'rateLimited'
    ? messages.importRateLimited
    : messages.importRunningHint;
}

interface ImportProgressProps {
  connection: DiscogsConnection;
  collectionImport: CollectionImport;
}

export function ImportProgress({
  connection,
  collectionImport,
}: ImportProgressProps) {
  const {formatMessage} = useIntl();
  const {id, isFinished, readCount, totalCount} = collectionImport;
  const hint = useAppSelector(state => selectHint(state, connection));
  const stopAction = useDiscogsAction(runtime => deleteImport(runtime, id));
  const title = formatMessage(
    isFinished ? messages.importSaving : messages.importing,
  );
  return (
    <Card>
      <StatusLine
        icon="cloud-download"
        color="accent"
        text={title}
        detail={formatMessage(hint)}
      />
      <ProgressBar
        label={title}
        fraction={totalCount ? readCount / totalCount : 0}
      />
      {totalCount !== null && (
        <AppText variant="mono" color="textMuted">
          {formatMessage(messages.importCount, {
            readCount: Math.min(readCount, totalCount),
            totalCount,
          })}
        </AppText>
      )}
      {!isFinished && (
        <Button
          variant="secondary"
          isCompact
          label={formatMessage(messages.stopImport)}
          {...stopAction}
        />
      )}
    </Card>
  );
}
