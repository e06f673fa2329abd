import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import {MAX_NOTE_LENGTH, updateDigItem} from '../../database/digs';
import type {DigItem} from '../../database/schema/digs';
import type {RecordStatus} from '../../database/schema/records';
import {useDatabase} from '../../database/useLiveQuery';
import {addCardRecord} from '../../dig/collection';
import {getPressingVerdict} from '../../dig/pressing';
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
  const [isAdding, setIsAdding] = useState(false);
  const isBuyable =
    ownership.outcome !== 'owned' ||
    ownership.wantlistEntries.length > 0 ||
    getPressingVerdict(card.candidate, ownership) === 'different';

  async function addRecord(status: RecordStatus) {
    setIsAdding(true);
    await runAction(async () => {
      const undoChange = await database.write(transaction =>
        addCardRecord(transaction, card, status),
      );
      const message =
        status === 'owned' ? messages.addedToShelf : messages.addedToWantlist;
      showUndoToast(formatMessage(message), () => database.write(undoChange));
    });
    setIsAdding(false);
  }

  const updateItem = (changes: Parameters<typeof updateDigItem>[2]) =>
    runAction(() =>
      database.write(transaction =>
        updateDigItem(transaction, card.itemId, changes),
      ),
    );

  async function editNote() {
    const note = await promptForText({
      title: formatMessage(messages.note),
      placeholder: formatMessage(messages.notePlaceholder),
      initialText: item?.note ?? '',
      maxLength: MAX_NOTE_LENGTH,
      isMultiline: true,
    });
    if (note !== null) {
      await updateItem({note: note || null});
    }
  }

  return (
    <View style={styles.actions}>
      {isBuyable && (
        <View style={[styles.row, styles.wrapping]}>
          {ownership.outcome === 'new' && (
            <Button
              isCompact
              variant="secondary"
              icon="heart"
              label={formatMessage(messages.addToWantlist)}
              isDisabled={isAdding}
              onPress={() => addRecord('wanted')}
              style={styles.button}
            />
          )}
          <Button
            isCompact
            variant="secondary"
            icon="plus"
            label={formatMessage(messages.gotIt)}
            isDisabled={isAdding}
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
