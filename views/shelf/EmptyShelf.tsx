import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {messages as recordMessages} from '../../components/records/messages';
import {useNavigator} from '../../services/navigator';
import {messages} from './messages';
import {SpinesArt} from './SpinesArt';

export function EmptyShelf() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  return (
    <EmptyState
      art={<SpinesArt />}
      title={formatMessage(messages.emptyTitle)}
      body={formatMessage(messages.emptyBody)}>
      <Button
        icon="camera"
        label={formatMessage(messages.sweepFirst)}
        onPress={() => navigator.open('Sweep', {})}
      />
      <Button
        variant="secondary"
        icon="import"
        label={formatMessage(recordMessages.importCsv)}
        onPress={() => navigator.open('Import', {})}
      />
      <Button
        variant="text"
        label={formatMessage(recordMessages.addByHand)}
        onPress={() => navigator.open('EditRecord', {status: 'owned'})}
      />
    </EmptyState>
  );
}
