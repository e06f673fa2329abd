import {useIntl} from 'react-intl';
import {commonMessages} from '../../i18n/commonMessages';
import {useNavigator} from '../../services/navigator';
import {Button} from '../Button';
import {EmptyState, ErrorState} from '../EmptyState';
import {Header} from '../Header';
import {Screen} from '../Screen';
import {SkeletonRows} from '../Skeleton';
import {messages} from './messages';
import type {useRecord} from './useRecord';

interface RecordUnavailableProps {
  query: ReturnType<typeof useRecord>;
  headerKind: 'back' | 'close';
}

/** The screen for a record that is loading, failed to load or was deleted. */
export function RecordUnavailable({query, headerKind}: RecordUnavailableProps) {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  return (
    <Screen header={<Header kind={headerKind} />}>
      {query.error !== undefined && <ErrorState onRetry={query.retry} />}
      {query.error === undefined && query.data === undefined && (
        <SkeletonRows rowCount={3} />
      )}
      {query.data === null && (
        <EmptyState
          art="delete"
          title={formatMessage(messages.missingTitle)}
          body={formatMessage(messages.missingBody)}>
          <Button
            label={formatMessage(commonMessages.done)}
            onPress={navigator.close}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
