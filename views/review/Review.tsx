import {useCallback, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SkeletonRows} from '../../components/Skeleton';
import {useToast} from '../../components/useToast';
import type {Queries} from '../../database/database';
import {records} from '../../database/schema/records';
import {spineCaptures} from '../../database/schema/sweeps';
import {useLiveQuery} from '../../database/useLiveQuery';
import {joinDetails} from '../../helpers/format';
import {useNavigator} from '../../services/navigator';
import type {RouteProps} from '../../services/routes';
import {useRuntime} from '../../store/runtime';
import {identifyRemainingCaptures} from '../../sweep/reviewActions';
import {countItems, getReviewItems} from '../../sweep/reviewItems';
import {messages} from './messages';
import {ReviewList} from './ReviewList';
import {useFinishReview} from './useFinishReview';

function NoSpinesState() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  return (
    <EmptyState
      art="scan"
      title={formatMessage(messages.emptyTitle)}
      body={formatMessage(messages.emptyBody)}>
      <Button
        icon="camera"
        label={formatMessage(messages.sweepAgain)}
        onPress={() => navigator.replace('Sweep', {})}
      />
    </EmptyState>
  );
}

export function Review({sweepId}: RouteProps['Review']) {
  const {formatMessage} = useIntl();
  const runtime = useRuntime();
  const {runAction} = useToast();
  const {data, error, retry} = useLiveQuery(
    useCallback(
      (queries: Queries) => getReviewItems(queries, sweepId),
      [sweepId],
    ),
    [spineCaptures, records],
  );
  const {confirmItems, discardItems, finishingItems} = useFinishReview(
    sweepId,
    data ?? [],
  );
  const items = finishingItems ?? data;

  useEffect(() => {
    void runAction(() => identifyRemainingCaptures(runtime, sweepId));
  }, [runAction, runtime, sweepId]);

  if (!items?.length) {
    return (
      <Screen
        header={<Header kind="close" title={formatMessage(messages.title)} />}>
        {items && <NoSpinesState />}
        {!items && (error ? <ErrorState onRetry={retry} /> : <SkeletonRows />)}
      </Screen>
    );
  }

  const addedCount = countItems(items, 'matched');
  const unsureCount = countItems(items, 'unsure');
  const isFinishing = finishingItems !== null;
  return (
    <Screen
      header={
        <Header
          kind="close"
          title={formatMessage(messages.title)}
          subtitle={joinDetails(
            formatMessage(messages.matchedCount, {
              count: addedCount + countItems(items, 'onShelf'),
            }),
            unsureCount > 0
              ? formatMessage(messages.unsureCount, {count: unsureCount})
              : null,
          )}
          actions={
            <IconButton
              icon="delete"
              label={formatMessage(messages.discard)}
              isDisabled={isFinishing}
              onPress={discardItems}
            />
          }
        />
      }
      footer={
        <Button
          label={formatMessage(messages.confirm, {count: addedCount})}
          isBusy={isFinishing}
          onPress={confirmItems}
        />
      }>
      <ReviewList items={items} />
    </Screen>
  );
}
