import {createStylesHook, radii, type ColorName} from '../helpers/theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` sits on top of the camera or a photo. */
  variant?: 'plain' | 'raised' | 'overlay';
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isFilled,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.base, styles[variant]]}>
      <Icon name={icon} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  base: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  plain: {},
  raised: {backgroundColor: theme.surfaceRaised},
  overlay: {backgroundColor: theme.scrim},
}));
