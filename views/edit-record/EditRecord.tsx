import {Formik} from 'formik';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {RecordUnavailable} from '../../components/records/RecordUnavailable';
import {useRecord} from '../../components/records/useRecord';
import type {RecordStatus, VinylRecord} from '../../database/schema/records';
import {commonMessages} from '../../i18n/commonMessages';
import type {RouteProps} from '../../services/routes';
import {createValidationSchema, getInitialValues} from './formValues';
import {messages} from './messages';
import {RecordForm} from './RecordForm';
import {useSubmitRecord} from './useSubmitRecord';

const ADD_MESSAGES = {
  owned: messages.addToShelf,
  wanted: messages.addToWantlist,
};

function RecordEditor({
  record,
  status,
}: {
  record: VinylRecord | null;
  status: RecordStatus;
}) {
  const intl = useIntl();
  const validationSchema = useMemo(() => createValidationSchema(intl), [intl]);
  const submitRecord = useSubmitRecord(record, status);
  return (
    <Formik
      initialValues={getInitialValues(record)}
      validationSchema={validationSchema}
      onSubmit={submitRecord}>
      <RecordForm
        title={intl.formatMessage(
          record ? messages.editTitle : messages.addTitle,
        )}
        submitLabel={intl.formatMessage(
          record ? commonMessages.save : ADD_MESSAGES[status],
        )}
      />
    </Formik>
  );
}

function StoredRecordEditor({recordId}: {recordId: string}) {
  const query = useRecord(recordId);
  // The form keeps the record as first loaded, so sync cannot discard typing.
  const [record, setRecord] = useState<VinylRecord | null>(null);
  if (record === null && query.data) {
    setRecord(query.data);
  }
  return record ? (
    <RecordEditor record={record} status={record.status} />
  ) : (
    <RecordUnavailable query={query} headerKind="close" />
  );
}

export function EditRecord({
  recordId,
  status = 'owned',
}: RouteProps['EditRecord']) {
  return recordId === undefined ? (
    <RecordEditor record={null} status={status} />
  ) : (
    <StoredRecordEditor recordId={recordId} />
  );
}
