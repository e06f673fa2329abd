import {useIntl} from 'react-intl';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {useNavigator} from '../../services/navigator';
import {selectAccount, selectIsSessionExpired} from '../../store/account';
import {selectDiscogsConnection} from '../../store/discogs';
import {useAppSelector} from '../../store/store';
import {messages} from './messages';

function useAccountTexts() {
  const {formatMessage} = useIntl();
  const account = useAppSelector(selectAccount);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  if (account === null) {
    return {
      title: formatMessage(messages.signIn),
      description: formatMessage(messages.signInHint),
    };
  }
  return {
    title: account.displayName ?? formatMessage(messages.account),
    description: formatMessage(
      isSessionExpired ? messages.sessionExpired : messages.signedInWith,
      {provider: account.provider},
    ),
  };
}

function useDiscogsDescription(): string {
  const {formatMessage} = useIntl();
  const connection = useAppSelector(selectDiscogsConnection);
  if (connection === null) {
    return formatMessage(messages.discogsHint);
  }
  return formatMessage(
    connection.isRevoked ? messages.discogsRevoked : messages.discogsConnected,
    {username: connection.username},
  );
}

export function AccountSection() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const accountTexts = useAccountTexts();
  const discogsDescription = useDiscogsDescription();
  return (
    <SettingsGroup>
      <SettingsRow
        icon="user"
        {...accountTexts}
        onPress={() => navigator.open('Account', {})}
      />
      <SettingsRow
        icon="link"
        title={formatMessage(messages.discogs)}
        description={discogsDescription}
        onPress={() => navigator.open('Discogs', {})}
      />
    </SettingsGroup>
  );
}
