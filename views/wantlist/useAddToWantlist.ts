import {useIntl} from 'react-intl';
import {useDialogs} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import {addRecords, deleteRecord} from '../../database/records';
import {useDatabase} from '../../database/useLiveQuery';
import {findOwnership} from '../../identification/ownership';
import {pickReleaseFields, type ReleaseFields} from '../../recognition/release';
import {messages} from './messages';

/** Returns a function that wants an album once, and asks first if it is owned. */
export function useAddToWantlist(): (release: ReleaseFields) => Promise<void> {
  const {formatMessage} = useIntl();
  const database = useDatabase();
  const {confirmAction} = useDialogs();
  const {runAction, showToast, showUndoToast} = useToast();

  async function addRelease(release: ReleaseFields) {
    const {title} = release;
    const {ownedCopies, wantlistEntries} = await findOwnership(
      database.reader,
      {release, recordId: null},
    );
    if (wantlistEntries.length > 0) {
      showToast(formatMessage(messages.alreadyWanted, {title}));
      return;
    }
    const isConfirmed =
      ownedCopies.length === 0 ||
      (await confirmAction({
        title: formatMessage(messages.alreadyOwnedTitle, {title}),
        body: formatMessage(messages.alreadyOwnedBody),
        confirmLabel: formatMessage(messages.addAnyway),
      }));
    if (!isConfirmed) {
      return;
    }
    const [record] = await database.write(transaction =>
      addRecords(transaction, [
        {...pickReleaseFields(release), status: 'wanted', source: 'manual'},
      ]),
    );
    showUndoToast(formatMessage(messages.added, {title}), () =>
      database.write(transaction => deleteRecord(transaction, record.id)),
    );
  }

  return release => runAction(() => addRelease(release));
}
