import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {useDialogs} from '../../components/dialogs/dialogs';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {RECORD_SORTS, type RecordSort} from '../../database/recordsList';
import {messages, sortMessages} from './messages';

interface SortButtonProps {
  sort: RecordSort;
  onChange: (sort: RecordSort) => void;
}

export function SortButton({sort, onChange}: SortButtonProps) {
  const {formatMessage} = useIntl();
  const {chooseOption} = useDialogs();
  const sortName = formatMessage(sortMessages[sort]);

  async function chooseSort() {
    const chosenSort = await chooseOption({
      title: formatMessage(messages.sortTitle),
      choices: RECORD_SORTS.map(value => ({
        value,
        label: formatMessage(sortMessages[value]),
        isSelected: value === sort,
      })),
    });
    if (chosenSort !== null) {
      onChange(chosenSort);
    }
  }

  return (
    <Touchable
      aria-label={formatMessage(messages.sortLabel, {sort: sortName})}
      onPress={chooseSort}
      style={styles.button}>
      <AppText variant="captionStrong">{sortName}</AppText>
      <Icon name="down" size={13} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
