import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import {MAX_NOTE_LENGTH, updateDigItem} from '../../database/digs';
import type {DigItem} from '../../database/schema/digs';
import type {RecordStatus} from '../../database/schema/records';
import {useDatabase} from '../../database/useLiveQuery';
import {addCardRecord, canAddRecord} from '../../dig/collection';
import type {ResultCard} from '../../dig/types';
import type {Ownership} from '../../identification/types';
import {ActionTile} from './ActionTile';
import {messages} from './messages';
import {useDigController} from './useDigController';
import {usePressingCheck} from './usePressingCheck';

interface ResultActionsProps {
  card: ResultCard;
  ownership: Ownership;
  item: DigItem | null;
}

export function ResultActions({card, ownership, item}: ResultActionsProps) {
  const {formatMessage} = useIntl();
  const database = useDatabase();
  const controller = useDigController();
  const {promptForText} = useDialogs();
  const {runAction, showUndoToast} = useToast();
  const {checkPressing} = usePressingCheck(card);

  const addRecord = (status: RecordStatus) =>
    runAction(async () => {
      const undoChange = await database.write(transaction =>
        addCardRecord(transaction, card, status),
      );
      const message =
        status === 'owned' ? messages.addedToShelf : messages.addedToWantlist;
      if (undoChange !== null) {
        showUndoToast(formatMessage(message), () => database.write(undoChange));
      }
    });

  const updateItem = (changes: Parameters<typeof updateDigItem>[2]) =>
    runAction(() =>
      database.write(transaction =>
        updateDigItem(transaction, card.itemId, changes),
      ),
    );

  async function editNote() {
    const prompt = promptForText({
      title: formatMessage(messages.note),
      placeholder: formatMessage(messages.notePlaceholder),
      initialText: item?.note ?? '',
      maxLength: MAX_NOTE_LENGTH,
      isMultiline: true,
    });
    const note = await controller.store.holdCardDuring(card, prompt);
    if (note !== null) {
      await updateItem({note: note || null});
    }
  }

  return (
    <View style={styles.actions}>
      {canAddRecord(card.candidate, ownership, 'owned') && (
        <View style={[styles.row, styles.wrapping]}>
          {canAddRecord(card.candidate, ownership, 'wanted') && (
            <Button
              isCompact
              variant="secondary"
              icon="heart"
              label={formatMessage(messages.addToWantlist)}
              onPress={() => addRecord('wanted')}
              style={styles.button}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            icon="plus"
            label={formatMessage(messages.gotIt)}
            onPress={() => addRecord('owned')}
            style={styles.button}
          />
        </View>
      )}
      <View style={styles.row}>
        <ActionTile
          icon="aim"
          label={formatMessage(messages.pressing)}
          onPress={checkPressing}
        />
        <ActionTile
          icon="clock-circle"
          label={formatMessage(messages.listenLater)}
          isChecked={item?.listenLater ?? false}
          onPress={() => updateItem({listenLater: !item?.listenLater})}
        />
        <ActionTile
          icon="edit"
          label={formatMessage(messages.note)}
          onPress={editNote}
        />
        <ActionTile
          icon="close"
          label={formatMessage(messages.notThis)}
          onPress={() => runAction(() => controller.rejectResult(card))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {gap: 8},
  row: {flexDirection: 'row', gap: 8},
  wrapping: {flexWrap: 'wrap'},
  button: {flexGrow: 1},
});
