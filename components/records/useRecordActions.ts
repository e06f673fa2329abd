import {useIntl} from 'react-intl';
import {
  deleteRecord,
  restoreRecord,
  updateRecord,
} from '../../database/records';
import type {VinylRecord} from '../../database/schema/records';
import {useDatabase} from '../../database/useLiveQuery';
import {joinDetails} from '../../helpers/format';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigator} from '../../services/navigator';
import {useDialogs} from '../dialogs/dialogs';
import type {IconName} from '../Icon';
import {useToast} from '../useToast';
import {messages} from './messages';

export interface RecordAction {
  name: 'moveToShelf' | 'edit' | 'delete';
  label: string;
  icon: IconName;
  run: () => void;
}

/** What can be done with a record, for its swipe drawer, menu and screen reader. */
export function useRecordActions(record: VinylRecord, onDeleted?: () => void) {
  const {formatMessage} = useIntl();
  const database = useDatabase();
  const navigator = useNavigator();
  const {chooseOption} = useDialogs();
  const {runAction, showUndoToast} = useToast();
  const {id, title, createdAt} = record;
  const isWanted = record.status === 'wanted';

  async function deleteWithUndo() {
    const deletedRecord = await database.write(transaction =>
      deleteRecord(transaction, id),
    );
    if (deletedRecord !== null) {
      showUndoToast(
        formatMessage(isWanted ? messages.removed : messages.deleted, {title}),
        () =>
          database.write(transaction =>
            restoreRecord(transaction, deletedRecord),
          ),
      );
      onDeleted?.();
    }
  }

  async function moveWithUndo() {
    await database.write(transaction =>
      updateRecord(transaction, id, {status: 'owned', createdAt: Date.now()}),
    );
    showUndoToast(formatMessage(messages.moved, {title}), () =>
      database.write(transaction =>
        updateRecord(transaction, id, {status: 'wanted', createdAt}),
      ),
    );
  }

  const moveAction: RecordAction = {
    name: 'moveToShelf',
    label: formatMessage(messages.moveToShelf),
    icon: 'check-circle',
    run: () => runAction(moveWithUndo),
  };
  const editAction: RecordAction = {
    name: 'edit',
    label: formatMessage(messages.edit),
    icon: 'edit',
    run: () => navigator.open('EditRecord', {recordId: id}),
  };
  const deleteAction: RecordAction = {
    name: 'delete',
    label: formatMessage(isWanted ? messages.remove : commonMessages.delete),
    icon: 'delete',
    run: () => runAction(deleteWithUndo),
  };
  const actions = [...(isWanted ? [moveAction] : []), editAction, deleteAction];

  async function openMenu() {
    const chosenAction = await chooseOption({
      title,
      body: joinDetails(record.artist, record.year),
      choices: actions.map(action => ({
        value: action,
        label: action.label,
        icon: action.icon,
        isDestructive: action === deleteAction,
      })),
    });
    chosenAction?.run();
  }

  return {
    moveAction,
    editAction,
    deleteAction,
    openMenu,
    /** For the record's row or tile in a list. */
    pressableProps: {
      onPress: () => navigator.open('RecordDetail', {recordId: id}),
      onLongPress: openMenu,
      accessibilityActions: actions.map(({name, label}) => ({name, label})),
      onAccessibilityAction: (event: {nativeEvent: {actionName: string}}) =>
        actions.find(({name}) => name === event.nativeEvent.actionName)?.run(),
    },
  };
}
