import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {createStylesHook, radii, useTheme} from '../../helpers/theme';
import type {Account} from '../../store/account';
import {messages} from './messages';
import {ProviderLogo} from './ProviderLogo';

const LABELS = {
  apple: messages.continueWithApple,
  google: messages.continueWithGoogle,
  discogs: messages.continueWithDiscogs,
  email: messages.continueWithEmail,
};

interface ProviderButtonProps {
  provider: Account['provider'];
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ProviderButton({
  provider,
  isBusy,
  isDisabled,
  onPress,
}: ProviderButtonProps) {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const theme = useTheme();
  const label = formatMessage(LABELS[provider]);
  const isApple = provider === 'apple';
  const color = isApple ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isApple && styles.apple]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={theme[color]} />
      ) : (
        <ProviderLogo provider={provider} size={20} color={color} />
      )}
      <AppText
        variant="bodyStrong"
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: radii.round,
    backgroundColor: theme.surface,
  },
  // Apple allows only black and white.
  apple: {
    borderWidth: 0,
    backgroundColor: theme.scheme === 'dark' ? '#FFFFFF' : '#000000',
  },
  label: {flexShrink: 1},
}));
