import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {formatSignInError} from '../../components/signInErrors';
import {useToast} from '../../components/useToast';
import {useNavigator} from '../../services/navigator';
import type {Account} from '../../store/account';
import {selectIsOnline} from '../../store/connectivity';
import {useRuntime} from '../../store/runtime';
import {useAppSelector} from '../../store/store';
import {signOut} from '../../sync/session';
import {messages} from './messages';
import {ProviderButton} from './ProviderButton';
import {SyncIllustration} from './SyncIllustration';
import {useProviderSignIn} from './useProviderSignIn';

const PROVIDERS = ['apple', 'google', 'discogs', 'email'] as const;
/** On a shorter screen the illustration would push the buttons out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

export function SignInOptions({
  expiredAccount,
}: {
  expiredAccount: Account | null;
}) {
  const intl = useIntl();
  const {formatMessage} = intl;
  const runtime = useRuntime();
  const navigator = useNavigator();
  const {runAction} = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const {height, fontScale} = useWindowDimensions();
  const signIn = useProviderSignIn();
  const providers = PROVIDERS.filter(
    provider =>
      provider !== 'apple' || runtime.services.appleSignIn.isAvailable,
  );

  return (
    <>
      <View style={styles.introduction}>
        {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && (
          <SyncIllustration />
        )}
        <AppText variant="headline" role="heading" align="center">
          {formatMessage(
            expiredAccount ? messages.expiredTitle : messages.signInTitle,
          )}
        </AppText>
        <AppText color="textMuted" align="center">
          {formatMessage(
            expiredAccount ? messages.expiredBody : messages.signInBody,
            {
              name: expiredAccount?.displayName ?? 'none',
            },
          )}
        </AppText>
      </View>
      {!isOnline && (
        <Notice
          icon="disconnect"
          message={formatMessage(messages.signInOffline)}
        />
      )}
      {isOnline && signIn.isError && (
        <Notice
          icon="exclamation-circle"
          isError
          message={formatSignInError(intl, signIn.error)}
        />
      )}
      <View style={styles.buttons}>
        {providers.map(provider => (
          <ProviderButton
            key={provider}
            provider={provider}
            isBusy={signIn.isPending && signIn.variables === provider}
            isDisabled={signIn.isPending || !isOnline}
            onPress={() =>
              provider === 'email'
                ? navigator.open('EmailSignIn', {})
                : signIn.mutate(provider)
            }
          />
        ))}
        {expiredAccount ? (
          <Button
            variant="text"
            isCompact
            label={formatMessage(messages.staySignedOut)}
            onPress={() => runAction(() => signOut(runtime))}
          />
        ) : (
          <Button
            variant="text"
            isCompact
            label={formatMessage(messages.privacy)}
            onPress={() => navigator.open('Privacy', {})}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingBottom: 8,
  },
  buttons: {gap: 10},
});
