import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SkeletonRows} from '../../components/Skeleton';
import type {Queries} from '../../database/database';
import {getDigDetail, JOURNAL_TABLES} from '../../database/journal';
import type {Dig} from '../../database/schema/digs';
import {useLiveQuery} from '../../database/useLiveQuery';
import {useNavigator} from '../../services/navigator';
import type {RouteProps} from '../../services/routes';
import {selectIsPremium} from '../../store/entitlement';
import {useAppSelector} from '../../store/store';
import {formatDigDate, formatDigName} from './digText';
import {messages} from './messages';
import {OpenDig} from './OpenDig';

function LockedDig({dig}: {dig: Dig}) {
  const intl = useIntl();
  const navigator = useNavigator();
  return (
    <Screen
      header={
        <Header
          kind="back"
          title={formatDigName(intl, dig)}
          subtitle={formatDigDate(intl, dig)}
        />
      }>
      <EmptyState
        art="lock"
        title={intl.formatMessage(messages.lockedTitle)}
        body={intl.formatMessage(messages.lockedBody)}>
        <Button
          label={intl.formatMessage(messages.unlock)}
          onPress={() => navigator.open('Paywall', {feature: 'journal'})}
        />
      </EmptyState>
    </Screen>
  );
}

export function DigDetail({digId}: RouteProps['DigDetail']) {
  const {formatMessage} = useIntl();
  const isPremium = useAppSelector(selectIsPremium);
  const query = useCallback(
    (queries: Queries) => getDigDetail(queries, {digId, isPremium}),
    [digId, isPremium],
  );
  const {data: detail, error, retry} = useLiveQuery(query, JOURNAL_TABLES);
  const header = <Header kind="back" />;

  switch (detail?.status) {
    case 'open':
      return <OpenDig detail={detail} />;
    case 'locked':
      return <LockedDig dig={detail.dig} />;
    case 'missing':
      return (
        <Screen header={header}>
          <EmptyState
            art="book"
            title={formatMessage(messages.missingTitle)}
            body={formatMessage(messages.missingBody)}
          />
        </Screen>
      );
    default:
      return (
        <Screen header={header}>
          {error ? <ErrorState onRetry={retry} /> : <SkeletonRows />}
        </Screen>
      );
  }
}
