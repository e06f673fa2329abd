import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ErrorState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {DiscogsCredit} from '../../components/media/DiscogsCredit';
import {useActiveConnection} from '../../components/media/useActiveConnection';
import {Notice} from '../../components/Notice';
import {OwnerConflictNotice} from '../../components/OwnerConflictNotice';
import {Screen} from '../../components/Screen';
import {SkeletonRows} from '../../components/Skeleton';
import {
  selectIsSessionExpired,
  selectSignedInUserId,
} from '../../store/account';
import {selectIsOnline} from '../../store/connectivity';
import {
  selectHasDiscogsStatus,
  selectIsServerUnreachable,
} from '../../store/discogs';
import {useAppSelector} from '../../store/store';
import {refreshStatus} from '../../sync/discogs/connection';
import {ConnectButtons} from './ConnectButtons';
import {ConnectionDetails} from './ConnectionDetails';
import {Introduction} from './Introduction';
import {messages} from './messages';
import {useDiscogsAction} from './useDiscogsAction';

export function Discogs() {
  const {formatMessage} = useIntl();
  const connection = useActiveConnection();
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const isServerUnreachable = useAppSelector(selectIsServerUnreachable);
  const isStatusUnknown = useAppSelector(
    state =>
      selectSignedInUserId(state) !== null && !selectHasDiscogsStatus(state),
  );
  const retryAction = useDiscogsAction(refreshStatus);

  const titledHeader = (
    <Header kind="back" title={formatMessage(messages.title)} />
  );
  const offlineNotice = !isOnline && (
    <Notice icon="disconnect" message={formatMessage(messages.offline)} />
  );
  const affiliation = (
    <AppText variant="caption" color="textMuted" align="center">
      {formatMessage(messages.affiliation)}
    </AppText>
  );

  if (isStatusUnknown && isOnline) {
    return (
      <Screen header={titledHeader}>
        {isServerUnreachable && !retryAction.isBusy ? (
          <ErrorState onRetry={retryAction.onPress} />
        ) : (
          <SkeletonRows rowCount={3} />
        )}
      </Screen>
    );
  }
  if (connection === null) {
    return (
      <Screen
        isScrollable
        header={<Header kind="back" />}
        footer={<ConnectButtons />}>
        {offlineNotice}
        {isSessionExpired && (
          <Notice
            icon="user"
            message={formatMessage(messages.sessionExpired)}
          />
        )}
        <Introduction />
        {affiliation}
      </Screen>
    );
  }
  return (
    <Screen isScrollable header={titledHeader}>
      {offlineNotice}
      <OwnerConflictNotice />
      <ConnectionDetails connection={connection} />
      <View>
        <DiscogsCredit />
        {affiliation}
      </View>
    </Screen>
  );
}
