import {useIntl} from 'react-intl';
import {Button, type ButtonProps} from '../../components/Button';
import {createStylesHook} from '../../helpers/theme';
import type {Account} from '../../store/account';
import {messages} from './messages';
import {ProviderLogo} from './ProviderLogo';

const LABELS = {
  apple: messages.continueWithApple,
  google: messages.continueWithGoogle,
  discogs: messages.continueWithDiscogs,
  email: messages.continueWithEmail,
};

interface ProviderButtonProps extends Pick<
  ButtonProps,
  'isBusy' | 'isDisabled' | 'onPress'
> {
  provider: Account['provider'];
}

export function ProviderButton({
  provider,
  ...buttonProps
}: ProviderButtonProps) {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const isApple = provider === 'apple';
  return (
    <Button
      variant={isApple ? 'primary' : 'outline'}
      label={formatMessage(LABELS[provider])}
      logo={
        <ProviderLogo
          provider={provider}
          size={20}
          color={isApple ? 'onAccent' : 'text'}
        />
      }
      style={[styles.button, isApple && styles.apple]}
      {...buttonProps}
    />
  );
}

const useStyles = createStylesHook(theme => ({
  button: {gap: 10, backgroundColor: theme.surface},
  // Apple allows only black and white.
  apple: {backgroundColor: theme.scheme === 'dark' ? '#FFFFFF' : '#000000'},
}));
