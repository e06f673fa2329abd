import {useIntl} from 'react-intl';
import {useDialogs, type Choice} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import {MAX_NOTE_LENGTH, updateDigItem} from '../../database/digs';
import type {DigItem} from '../../database/schema/digs';
import {useDatabase} from '../../database/useLiveQuery';
import {messages} from './messages';

type ItemAction = (item: DigItem) => Promise<void>;

/** Returns a function that opens the action sheet of a dig item. */
export function useDigItemActions(): ItemAction {
  const {formatMessage} = useIntl();
  const database = useDatabase();
  const {chooseOption, promptForText} = useDialogs();
  const {runAction, showUndoToast} = useToast();

  const saveItem = (
    item: DigItem,
    changes: Partial<Pick<DigItem, 'listenLater' | 'note'>>,
  ) =>
    database.write(transaction => updateDigItem(transaction, item.id, changes));

  async function editNote(item: DigItem) {
    const note = await promptForText({
      title: formatMessage(messages.noteTitle),
      placeholder: formatMessage(messages.notePlaceholder),
      initialText: item.note ?? '',
      maxLength: MAX_NOTE_LENGTH,
      isMultiline: true,
    });
    if (note !== null) {
      await saveItem(item, {note: note || null});
    }
  }

  async function toggleListenLater(item: DigItem) {
    await saveItem(item, {listenLater: !item.listenLater});
    if (item.listenLater) {
      showUndoToast(formatMessage(messages.cleared), () =>
        saveItem(item, {listenLater: true}),
      );
    }
  }

  return async item => {
    const noteChoice: Choice<ItemAction> = {
      value: editNote,
      icon: 'edit',
      label: formatMessage(
        item.note === null ? messages.addNote : messages.editNote,
      ),
    };
    const listenLaterChoice: Choice<ItemAction> = {
      value: toggleListenLater,
      icon: item.listenLater ? 'check' : 'clock-circle',
      label: formatMessage(
        item.listenLater
          ? messages.removeFromListenLater
          : messages.addToListenLater,
      ),
    };
    const action = await chooseOption(
      item.outcome === 'unknown'
        ? {title: formatMessage(messages.sleeveTitle), choices: [noteChoice]}
        : {
            title: item.title,
            body: item.artist,
            choices: [listenLaterChoice, noteChoice],
          },
    );
    if (action !== null) {
      await runAction(() => action(item));
    }
  };
}
