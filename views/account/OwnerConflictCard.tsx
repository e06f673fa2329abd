import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useDialogs} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import {removeUnusedSpinePhotos} from '../../database/spinePhotos';
import {
  mergeRowsIntoAccount,
  replaceRowsWithAccount,
} from '../../database/syncOwner';
import {useRuntime} from '../../store/runtime';
import {requestSync} from '../../store/syncStatus';
import {messages} from './messages';
import {RowCounts} from './RowCounts';
import type {AccountCounts} from './useAccountCounts';

interface OwnerConflictCardProps {
  userId: string;
  counts: AccountCounts;
}

/** Asks before the rows of the previous account are uploaded to this one. */
export function OwnerConflictCard({userId, counts}: OwnerConflictCardProps) {
  const {formatMessage} = useIntl();
  const {database, services, store} = useRuntime();
  const {confirmAction} = useDialogs();
  const {runAction} = useToast();

  function resolveConflict(changeOwner: typeof mergeRowsIntoAccount) {
    return runAction(async () => {
      await database.write(transaction => changeOwner(transaction, userId));
      store.dispatch(requestSync());
    });
  }

  async function confirmReplacement() {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.replaceTitle),
      body: formatMessage(messages.replaceBody, {
        unsyncedCount: counts.pendingCount + counts.rejectedCount,
      }),
      confirmLabel: formatMessage(messages.replaceConfirm),
      isDestructive: true,
    });
    if (isConfirmed) {
      await resolveConflict(replaceRowsWithAccount);
      await runAction(() =>
        removeUnusedSpinePhotos(database.reader, services.fileStore),
      );
    }
  }

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {formatMessage(messages.conflictTitle)}
      </AppText>
      <AppText color="textMuted">
        {formatMessage(messages.conflictBody)}
      </AppText>
      <RowCounts counts={counts} />
      <Button
        label={formatMessage(messages.merge)}
        onPress={() => resolveConflict(mergeRowsIntoAccount)}
      />
      <Button
        variant="danger"
        label={formatMessage(messages.replace)}
        onPress={confirmReplacement}
      />
    </Card>
  );
}
