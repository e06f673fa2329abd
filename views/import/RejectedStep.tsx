import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import type {CsvError} from '../../csv/csvError';
import type {DateOrder} from '../../csv/dates';
import {MAX_FILE_MEGABYTES} from '../../csv/previewImport';
import {errorMessages, messages} from './messages';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

interface RejectedStepProps {
  error: CsvError | null;
  onChooseFile: () => void;
  onChooseDateOrder: (dateOrder: DateOrder) => void;
}

export function RejectedStep({
  error,
  onChooseFile,
  onChooseDateOrder,
}: RejectedStepProps) {
  const {formatMessage} = useIntl();
  const body = formatMessage(errorMessages[error?.code ?? 'unreadable'], {
    ...error?.details,
    maxMegabytes: MAX_FILE_MEGABYTES,
  });
  return (
    <Screen header={<Header kind="close" />}>
      {error?.code === 'ambiguousDate' ? (
        <EmptyState
          art="calendar"
          title={formatMessage(messages.ambiguousDateTitle)}
          body={body}>
          {DATE_ORDERS.map(dateOrder => (
            <Button
              key={dateOrder}
              variant="secondary"
              label={formatMessage(messages[dateOrder])}
              onPress={() => onChooseDateOrder(dateOrder)}
            />
          ))}
        </EmptyState>
      ) : (
        <EmptyState
          art="file-exclamation"
          title={formatMessage(messages.errorTitle)}
          body={body}>
          <Button
            label={formatMessage(messages.chooseAnother)}
            onPress={onChooseFile}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
