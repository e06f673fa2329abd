import {useIntl} from 'react-intl';
import type {VinylRecord} from '../../database/schema/records';
import {useNavigator} from '../../services/navigator';
import {selectIsOnline} from '../../store/connectivity';
import {useAppSelector} from '../../store/store';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {messages} from './messages';
import {useActiveConnection} from './useActiveConnection';
import {useCollectionState} from './useCollectionState';

function CollectionControl(props: {username: string; releaseId: number}) {
  const {formatMessage} = useIntl();
  const isOnline = useAppSelector(selectIsOnline);
  const {state, isAdding, addToCollection} = useCollectionState(
    props.username,
    props.releaseId,
  );
  if (state === 'present') {
    return (
      <Notice
        icon="check-circle"
        message={formatMessage(messages.inCollection)}
      />
    );
  }
  if (state === 'checking') {
    return (
      <Notice
        icon="sync"
        message={formatMessage(messages.checkingCollection)}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon="plus"
      label={formatMessage(messages.addToCollection)}
      isBusy={isAdding}
      isDisabled={!isOnline}
      onPress={addToCollection}
    />
  );
}

/** Renders nothing unless Discogs is connected and the record is owned. */
export function AddToCollectionButton({record}: {record: VinylRecord}) {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const connection = useActiveConnection();
  if (connection === null || record.status !== 'owned') {
    return null;
  }
  if (record.releaseId === null || !record.isPressingConfirmed) {
    return (
      <Notice
        icon="info-circle"
        message={formatMessage(messages.pressingRequired)}
      />
    );
  }
  if (connection.isRevoked) {
    return (
      <Button
        variant="secondary"
        icon="api"
        label={formatMessage(messages.reconnect)}
        onPress={() => navigator.open('Discogs', {})}
      />
    );
  }
  return (
    <CollectionControl
      username={connection.username}
      releaseId={record.releaseId}
    />
  );
}
