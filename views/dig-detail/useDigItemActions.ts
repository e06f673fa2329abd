import {useIntl} from 'react-intl';
import {useDialogs, type Choice} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import {MAX_NOTE_LENGTH, updateDigItem} from '../../database/digs';
import type {DigItem} from '../../database/schema/digs';
import {useRuntime} from '../../store/runtime';
import {getServiceLinks} from '../record-detail/serviceLinks';
import {useAddToWantlist} from '../wantlist/useAddToWantlist';
import {getItemRelease} from './itemRelease';
import {messages} from './messages';

type ItemAction = (item: DigItem) => Promise<void>;

/** Returns a function that opens the action sheet of a dig item. */
export function useDigItemActions(): ItemAction {
  const {formatMessage} = useIntl();
  const {catalog, database, services} = useRuntime();
  const addToWantlist = useAddToWantlist();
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

  async function addItemToWantlist(item: DigItem) {
    const [release] = await catalog.getReleases(
      item.releaseId === null ? [] : [item.releaseId],
    );
    await addToWantlist(release ?? getItemRelease(item));
  }

  async function openInService(item: DigItem) {
    const url = await chooseOption({
      title: formatMessage(messages.openIn),
      choices: getServiceLinks(item, null).map(link => ({
        value: link.url,
        label: link.service,
      })),
    });
    if (url !== null) {
      await services.links.openUrl(url);
    }
  }

  function listChoices({
    outcome,
    listenLater,
    note,
  }: DigItem): Choice<ItemAction>[] {
    const noteChoice: Choice<ItemAction> = {
      value: editNote,
      icon: 'edit',
      label: formatMessage(
        note === null ? messages.addNote : messages.editNote,
      ),
    };
    if (outcome === 'unknown') {
      return [noteChoice];
    }
    const wantlistChoice: Choice<ItemAction> = {
      value: addItemToWantlist,
      icon: 'heart',
      label: formatMessage(messages.addToWantlist),
    };
    return [
      {
        value: toggleListenLater,
        icon: listenLater ? 'check' : 'clock-circle',
        label: formatMessage(
          listenLater
            ? messages.removeFromListenLater
            : messages.addToListenLater,
        ),
      },
      ...(outcome === 'new' ? [wantlistChoice] : []),
      noteChoice,
      {
        value: openInService,
        icon: 'customer-service',
        label: formatMessage(messages.openIn),
      },
    ];
  }

  return async item => {
    const heading =
      item.outcome === 'unknown'
        ? {title: formatMessage(messages.sleeveTitle)}
        : {title: item.title, body: item.artist};
    const action = await chooseOption({...heading, choices: listChoices(item)});
    if (action !== null) {
      await runAction(() => action(item));
    }
  };
}
