import {useIntl} from 'react-intl';
import {useNavigator} from '../services/navigator';
import {useAppSelector} from '../store/store';
import {selectSyncPhase} from '../store/syncStatus';
import {Button} from './Button';
import {messages} from './messages';
import {Notice} from './Notice';

/** Leads to Account while another account's rows block sync. */
export function OwnerConflictNotice() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  if (useAppSelector(selectSyncPhase) !== 'ownerConflict') {
    return null;
  }
  return (
    <Notice
      isError
      icon="exclamation-circle"
      message={formatMessage(messages.ownerConflict)}
      trailing={
        <Button
          isCompact
          variant="text"
          label={formatMessage(messages.resolveOwnerConflict)}
          onPress={() => navigator.open('Account', {})}
        />
      }
    />
  );
}
