import {useIntl} from 'react-intl';
import {useDialogs} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import {MAX_PLACE_LENGTH} from '../../database/digs';
import {deleteDig, renameDig} from '../../database/journal';
import type {Dig} from '../../database/schema/digs';
import {useDatabase} from '../../database/useLiveQuery';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigator} from '../../services/navigator';
import {messages} from './messages';

export function useDigActions(dig: Dig) {
  const {formatMessage} = useIntl();
  const database = useDatabase();
  const navigator = useNavigator();
  const {confirmAction, promptForText} = useDialogs();
  const {runAction, showToast} = useToast();

  async function promptRename() {
    const place = await promptForText({
      title: formatMessage(messages.rename),
      placeholder: formatMessage(messages.placePlaceholder),
      initialText: dig.place ?? '',
      maxLength: MAX_PLACE_LENGTH,
    });
    if (place !== null) {
      await runAction(() =>
        database.write(transaction =>
          renameDig(transaction, dig.id, place || null),
        ),
      );
    }
  }

  // No Undo: deleting and restoring the latest dig would open the one before it.
  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.deleteTitle),
      body: formatMessage(messages.deleteBody),
      confirmLabel: formatMessage(commonMessages.delete),
      isDestructive: true,
    });
    if (isConfirmed) {
      await navigator.close();
      await runAction(async () => {
        await database.write(transaction => deleteDig(transaction, dig.id));
        showToast(formatMessage(messages.deleted));
      });
    }
  }

  return {promptRename, confirmDelete};
}
