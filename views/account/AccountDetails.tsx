import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DiscogsRow} from '../../components/media/DiscogsRow';
import {SectionTitle} from '../../components/SectionTitle';
import {SettingsGroup} from '../../components/SettingsRow';
import {createStylesHook, radii} from '../../helpers/theme';
import type {Account} from '../../store/account';
import {useAppSelector} from '../../store/store';
import {selectSyncPhase} from '../../store/syncStatus';
import {messages} from './messages';
import {OwnerConflictCard} from './OwnerConflictCard';
import {ProviderLogo} from './ProviderLogo';
import {SessionActions, type SessionActionsProps} from './SessionActions';
import {SyncCard} from './SyncCard';
import {useAccountCounts} from './useAccountCounts';

interface AccountDetailsProps {
  account: Account;
  onDeleted: SessionActionsProps['onDeleted'];
}

export function AccountDetails({account, onDeleted}: AccountDetailsProps) {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const hasOwnerConflict = useAppSelector(selectSyncPhase) === 'ownerConflict';
  const {data: counts} = useAccountCounts();
  const {provider, displayName, userId} = account;

  return (
    <>
      <Card accessible style={styles.identity}>
        <View style={styles.logo}>
          <ProviderLogo provider={provider} size={24} />
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">
            {displayName ?? formatMessage(messages.unnamedAccount)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatMessage(messages.signedInWith, {provider})}
          </AppText>
        </View>
      </Card>

      <SectionTitle>{formatMessage(messages.syncSection)}</SectionTitle>
      {counts &&
        (hasOwnerConflict ? (
          <OwnerConflictCard userId={userId} counts={counts} />
        ) : (
          <SyncCard counts={counts} />
        ))}

      <SectionTitle>{formatMessage(messages.connectionsSection)}</SectionTitle>
      <SettingsGroup>
        <DiscogsRow />
      </SettingsGroup>

      <View style={styles.sessionActions}>
        <SessionActions
          pendingCount={counts?.pendingCount ?? 0}
          onDeleted={onDeleted}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook(theme => ({
  identity: {flexDirection: 'row', alignItems: 'center', gap: 14},
  logo: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: theme.surfaceRaised,
  },
  texts: {flex: 1},
  sessionActions: {marginTop: 12},
}));
