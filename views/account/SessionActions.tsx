import {useMutation} from '@tanstack/react-query';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {useDialogs} from '../../components/dialogs/dialogs';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {useToast} from '../../components/useToast';
import {useTheme} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {selectIsOnline} from '../../store/connectivity';
import {useRuntime} from '../../store/runtime';
import {useAppSelector} from '../../store/store';
import {deleteAccount, signOut} from '../../sync/session';
import {messages} from './messages';

export interface SessionActionsProps {
  pendingCount: number;
  onDeleted: (reply: {needsManualRevocation: boolean}) => void;
}

export function SessionActions({pendingCount, onDeleted}: SessionActionsProps) {
  const {formatMessage} = useIntl();
  const runtime = useRuntime();
  const theme = useTheme();
  const {confirmAction} = useDialogs();
  const {runAction, showToast} = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const signingOut = useMutation({
    mutationFn: () => runAction(() => signOut(runtime)),
  });
  const deletion = useMutation({
    mutationFn: () => deleteAccount(runtime),
    onSuccess(reply) {
      showToast(formatMessage(messages.deleted));
      onDeleted(reply);
    },
    onError: () => showToast(formatMessage(messages.deleteFailed)),
  });
  const isBusy = signingOut.isPending || deletion.isPending;
  const spinner = <ActivityIndicator aria-hidden color={theme.textMuted} />;

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.signOutTitle),
      body: formatMessage(messages.signOutBody, {pendingCount}),
      confirmLabel: formatMessage(messages.signOut),
    });
    if (isConfirmed) {
      signingOut.mutate();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: formatMessage(messages.deleteTitle),
      body: formatMessage(messages.deleteBody),
      confirmLabel: formatMessage(messages.deleteAccount),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <SettingsGroup>
      <SettingsRow
        icon="logout"
        title={formatMessage(messages.signOut)}
        trailing={signingOut.isPending && spinner}
        isDisabled={isBusy}
        onPress={confirmSignOut}
      />
      <SettingsRow
        icon="delete"
        title={formatMessage(messages.deleteAccount)}
        description={
          isOnline ? undefined : formatMessage(commonMessages.needsConnection)
        }
        trailing={deletion.isPending && spinner}
        isDestructive
        isDisabled={isBusy || !isOnline}
        onPress={confirmDeletion}
      />
    </SettingsGroup>
  );
}
