import {useIntl} from 'react-intl';
import {IconButton} from '../IconButton';
import {messages} from './messages';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({isOn, onChange}: TorchButtonProps) {
  const {formatMessage} = useIntl();
  return (
    <IconButton
      variant="overlay"
      icon="thunderbolt"
      isFilled={isOn}
      color={isOn ? 'wanted' : 'text'}
      label={formatMessage(isOn ? messages.torchOff : messages.torchOn)}
      onPress={() => onChange(!isOn)}
    />
  );
}
