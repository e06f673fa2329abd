import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {IconButton} from '../IconButton';
import {Input, type InputProps} from './Input';

const MAX_QUERY_LENGTH = 200;

interface SearchInputProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput(props: SearchInputProps) {
  const {formatMessage} = useIntl();
  return (
    <Input
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      // A placeholder cannot wrap, so at full scale it is truncated.
      maxFontSizeMultiplier={props.value === '' ? 1.4 : 2}
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            isFilled
            color="textMuted"
            label={formatMessage(commonMessages.clearSearch)}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
