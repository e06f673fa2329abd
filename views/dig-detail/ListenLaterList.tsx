import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {DigItemRow} from '../../components/DigItemRow';
import {PreviewButton} from '../../components/media/PreviewButton';
import {PreviewCredit} from '../../components/media/PreviewCredit';
import {Notice} from '../../components/Notice';
import {SectionTitle} from '../../components/SectionTitle';
import type {DigItem} from '../../database/schema/digs';
import {selectIsOnline} from '../../store/connectivity';
import {useAppSelector} from '../../store/store';
import {getItemRelease} from './itemRelease';
import {messages} from './messages';
import {useDigItemActions} from './useDigItemActions';

export function ListenLaterList({items}: {items: DigItem[]}) {
  const {formatMessage} = useIntl();
  const openItemActions = useDigItemActions();
  const isOnline = useAppSelector(selectIsOnline);
  if (items.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle>{formatMessage(messages.listenLater)}</SectionTitle>
      {items.map(item => {
        const release = getItemRelease(item);
        return (
          <View key={item.id}>
            <DigItemRow
              item={item}
              trailing={<PreviewButton release={release} variant="secondary" />}
              onPress={() => openItemActions(item)}
            />
            {isOnline && <PreviewCredit release={release} />}
          </View>
        );
      })}
      {!isOnline && (
        <Notice
          icon="disconnect"
          message={formatMessage(messages.previewsOffline)}
        />
      )}
    </View>
  );
}
