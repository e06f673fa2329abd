import {useFormikContext} from 'formik';
import {useIntl} from 'react-intl';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs/dialogs';
import {Field} from '../../components/forms/Field';
import {Header} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {fieldMessages} from '../../components/records/messages';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useBackHandler} from '../../components/useBackHandler';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigator} from '../../services/navigator';
import type {FormValues, TextFieldName} from './formValues';
import {MatchCard} from './MatchCard';
import {messages} from './messages';

const MIN_PAIRED_FIELD_WIDTH = 130;

interface RecordFieldProps extends TextInputProps {
  name: TextFieldName;
  /** Shares a row with its neighbour when the text size leaves room. */
  isPaired?: boolean;
}

function RecordField({name, isPaired, ...inputProps}: RecordFieldProps) {
  const {formatMessage} = useIntl();
  const flexBasis = MIN_PAIRED_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Field
      name={name}
      label={formatMessage(fieldMessages[name])}
      autoCapitalize="words"
      autoCorrect={false}
      containerStyle={isPaired && [styles.pairedField, {flexBasis}]}
      {...inputProps}
    />
  );
}

export function RecordForm({
  title,
  submitLabel,
}: {
  title: string;
  submitLabel: string;
}) {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {confirmAction} = useDialogs();
  const form = useFormikContext<FormValues>();
  const errorMessage: string | undefined =
    form.submitCount > 0 && !form.isValid
      ? formatMessage(messages.fixErrors)
      : form.status;

  async function leaveForm() {
    Keyboard.dismiss();
    const canLeave =
      !form.dirty ||
      (await confirmAction({
        title: formatMessage(commonMessages.discardTitle),
        confirmLabel: formatMessage(commonMessages.discard),
        cancelLabel: formatMessage(commonMessages.keepEditing),
        isDestructive: true,
      }));
    if (canLeave) {
      await navigator.close();
    }
  }
  useBackHandler(leaveForm);

  function submitForm() {
    Keyboard.dismiss();
    void form.submitForm();
  }

  return (
    <Screen
      isScrollable
      header={<Header kind="close" onLeave={leaveForm} />}
      footer={
        <>
          {errorMessage && (
            <Notice isError icon="warning" message={errorMessage} />
          )}
          <Button
            label={submitLabel}
            isBusy={form.isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      {/* The title scrolls away, to leave room above the keyboard. */}
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <MatchCard />
      <RecordField
        name="artist"
        placeholder={formatMessage(messages.required)}
      />
      <RecordField
        name="title"
        placeholder={formatMessage(messages.required)}
      />
      <SectionTitle>{formatMessage(messages.pressingSection)}</SectionTitle>
      <RecordField name="label" />
      <View style={styles.pair}>
        <RecordField isPaired name="catalogNo" autoCapitalize="characters" />
        <RecordField isPaired name="year" inputMode="numeric" maxLength={4} />
      </View>
      <View style={styles.pair}>
        <RecordField isPaired name="format" />
        <RecordField isPaired name="country" />
      </View>
      <RecordField name="barcode" inputMode="numeric" />
      <SectionTitle>{formatMessage(messages.copySection)}</SectionTitle>
      <View style={styles.pair}>
        <RecordField isPaired name="mediaCondition" />
        <RecordField isPaired name="sleeveCondition" />
      </View>
      <RecordField
        name="notes"
        multiline
        autoCapitalize="sentences"
        autoCorrect
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  pairedField: {flexGrow: 1, flexShrink: 1},
});
