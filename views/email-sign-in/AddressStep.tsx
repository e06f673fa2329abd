import {FormikProvider, useFormik} from 'formik';
import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Field} from '../../components/forms/Field';
import {Header} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {formatSignInError} from '../../components/signInErrors';
import {messages} from './messages';
import {useCodeRequest} from './useCodeRequest';

const MAX_EMAIL_LENGTH = 254;
// Yup's own test accepts a domain without a dot, which is a typing mistake.
const DOTTED_DOMAIN_PATTERN = /@.+\./;

interface AddressStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function AddressStep({initialEmail, onCodeSent}: AddressStepProps) {
  const intl = useIntl();
  const {formatMessage} = intl;
  const codeRequest = useCodeRequest(onCodeSent);
  const invalidMessage = formatMessage(messages.addressInvalid);
  const form = useFormik({
    initialValues: {email: initialEmail},
    validationSchema: object({
      email: string()
        .trim()
        .required(invalidMessage)
        .email(invalidMessage)
        .matches(DOTTED_DOMAIN_PATTERN, invalidMessage),
    }),
    onSubmit({email}) {
      if (!codeRequest.isPending) {
        codeRequest.mutate(email.trim());
      }
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        isScrollable
        header={
          <Header kind="back" title={formatMessage(messages.addressTitle)} />
        }
        footer={
          <Button
            label={formatMessage(messages.sendCode)}
            isBusy={codeRequest.isPending}
            onPress={form.submitForm}
          />
        }>
        <AppText color="textMuted">
          {formatMessage(messages.addressBody)}
        </AppText>
        <Field
          name="email"
          icon="mail"
          label={formatMessage(messages.addressLabel)}
          placeholder={formatMessage(messages.addressPlaceholder)}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          maxLength={MAX_EMAIL_LENGTH}
          onSubmitEditing={() => form.submitForm()}
        />
        {codeRequest.isError && (
          <Notice
            icon="exclamation-circle"
            isError
            message={formatSignInError(intl, codeRequest.error)}
          />
        )}
      </Screen>
    </FormikProvider>
  );
}
