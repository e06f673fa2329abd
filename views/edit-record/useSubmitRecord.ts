import type {FormikHelpers} from 'formik';
import {useIntl} from 'react-intl';
import {useDialogs} from '../../components/dialogs/dialogs';
import {useToast} from '../../components/useToast';
import type {RecordStatus, VinylRecord} from '../../database/schema/records';
import {useDatabase} from '../../database/useLiveQuery';
import {getNameKey} from '../../recognition/text/normalize';
import {useNavigator} from '../../services/navigator';
import {getRecordFields, type FormValues} from './formValues';
import {messages} from './messages';
import {saveEditedRecord, saveNewRecord} from './saveRecord';

/** Returns the form's submit handler. A null `record` adds one with `status`. */
export function useSubmitRecord(
  record: VinylRecord | null,
  status: RecordStatus,
) {
  const {formatMessage} = useIntl();
  const database = useDatabase();
  const navigator = useNavigator();
  const {chooseOption} = useDialogs();
  const {showToast} = useToast();

  /** A stale link would make Dig call the wrong album owned. Null is cancel. */
  async function confirmMatch(values: FormValues): Promise<FormValues | null> {
    const {match} = values;
    if (
      match === null ||
      getNameKey(match.artist, match.title) ===
        getNameKey(values.artist, values.title)
    ) {
      return values;
    }
    // A barcode that was not retyped belongs to the release that is unlinked.
    const unlinkedBarcode =
      values.barcode === record?.barcode ? '' : values.barcode;
    return chooseOption<FormValues>({
      title: formatMessage(messages.renamedTitle),
      body: formatMessage(messages.renamedBody, {
        title: match.title,
        artist: match.artist,
      }),
      choices: [
        {
          value: values,
          icon: 'link',
          label: formatMessage(messages.keepLink),
          description: formatMessage(messages.keepLinkHint),
        },
        {
          value: {...values, match: null, barcode: unlinkedBarcode},
          icon: 'disconnect',
          label: formatMessage(messages.dropLink),
          description: formatMessage(messages.dropLinkHint),
        },
      ],
    });
  }

  /** Resolves to the message for the toast. */
  async function saveValues(values: FormValues): Promise<string> {
    const fields = getRecordFields(values);
    if (record === null) {
      await database.write(transaction =>
        saveNewRecord(transaction, fields, status),
      );
      return formatMessage(
        status === 'owned' ? messages.addedToShelf : messages.addedToWantlist,
        {title: fields.title},
      );
    }
    const {hasSpineCorrection} = await database.write(transaction =>
      saveEditedRecord(transaction, record, fields),
    );
    return formatMessage(
      hasSpineCorrection ? messages.savedWithCorrection : messages.saved,
    );
  }

  return async (values: FormValues, {setStatus}: FormikHelpers<FormValues>) => {
    setStatus(undefined);
    const confirmedValues = await confirmMatch(values);
    if (confirmedValues === null) {
      return;
    }
    try {
      showToast(await saveValues(confirmedValues));
    } catch (error) {
      console.warn(error);
      setStatus(formatMessage(messages.saveFailed));
      return;
    }
    await navigator.close();
  };
}
