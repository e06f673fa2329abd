import {useIntl} from 'react-intl';
import {useNavigator} from '../../services/navigator';
import {selectDiscogsConnection} from '../../store/discogs';
import {useAppSelector} from '../../store/store';
import {SettingsRow} from '../SettingsRow';
import {messages} from './messages';

/** Shows the state of the Discogs connection and opens its screen. */
export function DiscogsRow() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const connection = useAppSelector(selectDiscogsConnection);
  const connectionMessage = connection?.isRevoked
    ? messages.discogsRevoked
    : messages.discogsConnected;
  return (
    <SettingsRow
      icon="link"
      title={formatMessage(messages.discogs)}
      description={
        connection === null
          ? formatMessage(messages.discogsDisconnected)
          : formatMessage(connectionMessage, {username: connection.username})
      }
      onPress={() => navigator.open('Discogs', {})}
    />
  );
}
