import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Header} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {selectAccount, selectIsSessionExpired} from '../../store/account';
import {useAppSelector} from '../../store/store';
import {AccountDetails} from './AccountDetails';
import {messages} from './messages';
import {SignInOptions} from './SignInOptions';

export function Account() {
  const {formatMessage} = useIntl();
  const account = useAppSelector(selectAccount);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [needsManualRevocation, setNeedsManualRevocation] = useState(false);

  if (account === null || isSessionExpired) {
    return (
      <Screen isScrollable header={<Header kind="back" />}>
        {needsManualRevocation && (
          <Notice
            icon="apple"
            message={formatMessage(messages.revokeAppleBody)}
          />
        )}
        <SignInOptions expiredAccount={account} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      header={<Header kind="back" title={formatMessage(messages.title)} />}>
      <AccountDetails
        account={account}
        onDeleted={reply =>
          setNeedsManualRevocation(reply.needsManualRevocation)
        }
      />
    </Screen>
  );
}
