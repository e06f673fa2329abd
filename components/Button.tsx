import type {ReactNode} from 'react';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {
  createStylesHook,
  radii,
  useTheme,
  type ColorName,
} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  outline: 'text',
  text: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A drawn logo, shown where `icon` would be. */
  logo?: ReactNode;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  logo,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const theme = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.base,
        !isCompact && styles.regular,
        styles[variant],
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={theme[color]} />
      ) : (
        (logo ??
        (icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />))
      )}
      <AppText
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.round,
  },
  regular: {minHeight: 52, paddingHorizontal: 20},
  label: {flexShrink: 1},
  primary: {backgroundColor: theme.accent},
  secondary: {backgroundColor: theme.surfaceRaised},
  outline: {borderWidth: 1, borderColor: theme.border},
  text: {},
  danger: {backgroundColor: theme.surfaceRaised},
}));
