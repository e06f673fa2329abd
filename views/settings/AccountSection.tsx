import {useIntl} from 'react-intl';
import {DiscogsRow} from '../../components/media/DiscogsRow';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {useNavigator} from '../../services/navigator';
import {selectAccount, selectIsSessionExpired} from '../../store/account';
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

export function AccountSection() {
  const navigator = useNavigator();
  const accountTexts = useAccountTexts();
  return (
    <SettingsGroup>
      <SettingsRow
        icon="user"
        {...accountTexts}
        onPress={() => navigator.open('Account', {})}
      />
      <DiscogsRow />
    </SettingsGroup>
  );
}
