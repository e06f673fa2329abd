import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {DigItemRow} from '../../components/DigItemRow';
import {PreviewButton} from '../../components/media/PreviewButton';
import {PreviewCredit} from '../../components/media/PreviewCredit';
import {SectionTitle} from '../../components/SectionTitle';
import type {DigItem} from '../../database/schema/digs';
import {messages} from './messages';
import {useDigItemActions} from './useDigItemActions';

/** A dig item keeps the album's name, not the pressing's details. */
const NO_PRESSING = {label: null, catalogNo: null, format: null, country: null};

export function ListenLaterList({items}: {items: DigItem[]}) {
  const {formatMessage} = useIntl();
  const openItemActions = useDigItemActions();
  if (items.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle>{formatMessage(messages.listenLater)}</SectionTitle>
      {items.map(item => {
        const release = {...item, ...NO_PRESSING};
        return (
          <View key={item.id}>
            <DigItemRow
              item={item}
              trailing={<PreviewButton release={release} variant="secondary" />}
              onPress={() => openItemActions(item)}
            />
            <PreviewCredit release={release} />
          </View>
        );
      })}
    </View>
  );
}
