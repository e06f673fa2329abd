import {useState} from 'react';
import {RecordUnavailable} from '../../components/records/RecordUnavailable';
import {useRecord} from '../../components/records/useRecord';
import type {VinylRecord} from '../../database/schema/records';
import {useNavigator} from '../../services/navigator';
import type {RouteProps} from '../../services/routes';
import {RecordContent} from './RecordContent';

export function RecordDetail({recordId}: RouteProps['RecordDetail']) {
  const navigator = useNavigator();
  const query = useRecord(recordId);
  // A record deleted here stays in view while the screen closes.
  const [deletedRecord, setDeletedRecord] = useState<VinylRecord | null>(null);
  const record = deletedRecord ?? query.data;
  if (!record) {
    return <RecordUnavailable query={query} headerKind="back" />;
  }
  return (
    <RecordContent
      record={record}
      onDeleted={() => {
        setDeletedRecord(record);
        void navigator.close();
      }}
    />
  );
}
