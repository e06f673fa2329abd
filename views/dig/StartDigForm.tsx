import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import {Button} from '../../components/Button';
import {Input} from '../../components/forms/Input';
import {useToast} from '../../components/useToast';
import {MAX_PLACE_LENGTH, startDig} from '../../database/digs';
import {useDatabase} from '../../database/useLiveQuery';
import {useNavigator} from '../../services/navigator';
import {messages} from './messages';

export function StartDigForm() {
  const {formatMessage} = useIntl();
  const database = useDatabase();
  const navigator = useNavigator();
  const {runAction} = useToast();
  const [place, setPlace] = useState('');
  const [isStarting, setIsStarting] = useState(false);

  async function handleStart() {
    Keyboard.dismiss();
    setIsStarting(true);
    await runAction(async () => {
      const dig = await database.write(transaction =>
        startDig(transaction, place.trim() || null),
      );
      navigator.open('DigCamera', {digId: dig.id});
    });
    setIsStarting(false);
  }

  return (
    <>
      <Input
        icon="environment"
        label={formatMessage(messages.place)}
        placeholder={formatMessage(messages.place)}
        value={place}
        maxLength={MAX_PLACE_LENGTH}
        enterKeyHint="go"
        onChangeText={setPlace}
        onSubmitEditing={handleStart}
      />
      <Button
        icon="scan"
        label={formatMessage(messages.start)}
        isBusy={isStarting}
        onPress={handleStart}
      />
    </>
  );
}
