import {useState} from 'react';
import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {Input} from '../forms/Input';
import {ConfirmButtons} from './ConfirmButtons';
import type {PromptOptions} from './dialogs';

interface PromptFormProps extends PromptOptions {
  onAnswer: (text: string | null) => void;
}

export function PromptForm({
  title,
  placeholder,
  initialText,
  maxLength,
  isMultiline,
  onAnswer,
}: PromptFormProps) {
  const {formatMessage} = useIntl();
  const [text, setText] = useState(initialText);
  return (
    <>
      <Input
        autoFocus
        label={title}
        placeholder={placeholder}
        value={text}
        maxLength={maxLength}
        multiline={isMultiline}
        onChangeText={setText}
        onSubmitEditing={isMultiline ? undefined : () => onAnswer(text.trim())}
      />
      <ConfirmButtons
        confirmLabel={formatMessage(commonMessages.save)}
        onAnswer={isConfirmed => onAnswer(isConfirmed ? text.trim() : null)}
      />
    </>
  );
}
