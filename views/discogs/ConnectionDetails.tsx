import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Disc} from '../../components/cover/Disc';
import {useDialogs} from '../../components/dialogs/dialogs';
import {useWantlistSummary} from '../../components/media/useWantlistSummary';
import {SectionTitle} from '../../components/SectionTitle';
import {StatusLine} from '../../components/StatusLine';
import type {DiscogsConnection} from '../../store/discogs';
import {requestSync} from '../../store/syncStatus';
import {
  connectDiscogs,
  disconnectDiscogs,
  syncWantlist,
} from '../../sync/discogs/connection';
import {CollectionCard} from './CollectionCard';
import {messages} from './messages';
import {useDiscogsAction} from './useDiscogsAction';

interface ConnectionProps {
  connection: DiscogsConnection;
}

function ProfileCard({connection: {username, isRevoked}}: ConnectionProps) {
  const {formatMessage} = useIntl();
  const reconnectAction = useDiscogsAction(connectDiscogs);
  const color = isRevoked ? 'danger' : 'owned';
  return (
    <Card>
      <View style={styles.profile}>
        <Disc size={56} labelColor={color} />
        <View style={styles.names}>
          <AppText variant="heading" numberOfLines={2}>
            {username}
          </AppText>
          <AppText variant="captionStrong" color={color}>
            {formatMessage(isRevoked ? messages.revoked : messages.connected)}
          </AppText>
        </View>
      </View>
      {isRevoked && (
        <>
          <AppText color="textMuted">
            {formatMessage(messages.revokedBody)}
          </AppText>
          <Button
            label={formatMessage(messages.reconnect)}
            {...reconnectAction}
          />
        </>
      )}
    </Card>
  );
}

function WantlistCard({connection}: ConnectionProps) {
  const {formatMessage} = useIntl();
  const summary = useWantlistSummary(connection);
  const syncAction = useDiscogsAction(runtime => {
    runtime.store.dispatch(requestSync());
    return syncWantlist(runtime, {isManual: true});
  });
  const {readAt} = connection.wantlist;
  return (
    <Card>
      <StatusLine
        {...summary}
        detail={
          readAt === null
            ? formatMessage(messages.wantlistHint)
            : formatMessage(messages.wantlistCheckedAt, {time: readAt})
        }
      />
      {!connection.isRevoked && (
        <Button
          variant="secondary"
          isCompact
          label={formatMessage(messages.syncNow)}
          {...syncAction}
        />
      )}
    </Card>
  );
}

export function ConnectionDetails({connection}: ConnectionProps) {
  const {formatMessage} = useIntl();
  const {confirmAction} = useDialogs();
  const disconnectAction = useDiscogsAction(disconnectDiscogs);

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.disconnectTitle),
      body: formatMessage(messages.disconnectBody),
      confirmLabel: formatMessage(messages.disconnect),
      isDestructive: true,
    });
    if (isConfirmed) {
      disconnectAction.onPress();
    }
  }

  return (
    <>
      <ProfileCard connection={connection} />
      <SectionTitle>{formatMessage(messages.collection)}</SectionTitle>
      <CollectionCard connection={connection} />
      <SectionTitle>{formatMessage(messages.wantlist)}</SectionTitle>
      <WantlistCard connection={connection} />
      <Button
        variant="danger"
        label={formatMessage(messages.disconnect)}
        {...disconnectAction}
        onPress={confirmDisconnect}
        style={styles.disconnect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  profile: {flexDirection: 'row', alignItems: 'center', gap: 14},
  names: {flex: 1, gap: 2},
  disconnect: {marginTop: 8},
});
