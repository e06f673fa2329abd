import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useNavigator} from '../../services/navigator';
import {selectAccount, selectIsSessionExpired} from '../../store/account';
import {useAppSelector} from '../../store/store';
import {connectDiscogs, signInWithDiscogs} from '../../sync/discogs/connection';
import {completeSignIn} from '../../sync/session';
import {messages} from './messages';
import {useDiscogsAction} from './useDiscogsAction';

export function ConnectButtons() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const account = useAppSelector(selectAccount);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const openAccount = () => navigator.open('Account', {});
  const connectAction = useDiscogsAction(connectDiscogs);
  const signInAction = useDiscogsAction(async runtime => {
    const reply = await signInWithDiscogs(runtime);
    if (reply !== null) {
      await completeSignIn(runtime, reply);
    }
  });

  if (isSessionExpired) {
    return (
      <Button
        label={formatMessage(messages.signInAgain)}
        onPress={openAccount}
      />
    );
  }
  if (account !== null) {
    return (
      <Button label={formatMessage(messages.connect)} {...connectAction} />
    );
  }
  return (
    <>
      <Button label={formatMessage(messages.signIn)} {...signInAction} />
      <Button
        variant="text"
        isCompact
        label={formatMessage(messages.otherSignIn)}
        onPress={openAccount}
      />
    </>
  );
}
