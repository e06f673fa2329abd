import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {commonMessages} from '../../i18n/commonMessages';
import type {SweepFailure} from '../../sweep/sweepSession';
import {messages} from './messages';

interface SweepFailureStateProps {
  failure: SweepFailure;
  captureCount: number;
  onReview: () => void;
  onRetry: () => void;
}

export function SweepFailureState({
  failure,
  captureCount,
  onReview,
  onRetry,
}: SweepFailureStateProps) {
  const {formatMessage} = useIntl();
  return (
    <EmptyState
      art={failure === 'diskFull' ? 'hdd' : 'warning'}
      title={formatMessage(messages[`${failure}Title`])}
      body={formatMessage(messages[`${failure}Body`], {count: captureCount})}>
      {captureCount > 0 && (
        <Button
          label={formatMessage(messages.review, {count: captureCount})}
          onPress={onReview}
        />
      )}
      <Button
        variant={captureCount > 0 ? 'secondary' : 'primary'}
        label={formatMessage(commonMessages.retry)}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
