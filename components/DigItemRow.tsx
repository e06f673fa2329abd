import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {DigItem} from '../database/schema/digs';
import {AppText} from './AppText';
import {OutcomeChip} from './Chip';
import {messages} from './messages';
import {ReleaseRow} from './ReleaseRow';

interface DigItemRowProps {
  item: DigItem;
  /** Replaces the outcome chip. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function DigItemRow({item, trailing, onPress}: DigItemRowProps) {
  const {formatMessage} = useIntl();
  // An unidentified item has no ids, and holds the best guess's name if there was one.
  const unidentifiedNames = {
    title: formatMessage(
      item.title === '' ? messages.unidentifiedTitle : messages.possibleTitle,
      {title: item.title},
    ),
    artist: item.artist || formatMessage(messages.unidentifiedArtist),
  };
  return (
    <View>
      <ReleaseRow
        release={
          item.outcome === 'unknown' ? {...item, ...unidentifiedNames} : item
        }
        badge={trailing === undefined && <OutcomeChip outcome={item.outcome} />}
        trailing={trailing}
        onPress={onPress}
      />
      {item.note !== null && (
        <AppText variant="caption" style={styles.note}>
          {item.note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({note: {marginLeft: 64, marginBottom: 7}});
