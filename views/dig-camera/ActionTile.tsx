import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createStylesHook, radii} from '../../helpers/theme';

interface ActionTileProps {
  icon: IconName;
  label: string;
  /** Makes the tile a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function ActionTile({icon, label, isChecked, onPress}: ActionTileProps) {
  const styles = useStyles();
  const color = isChecked ? 'accent' : 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.tile}>
      <Icon name={icon} isFilled={isChecked} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(theme => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 9,
    borderRadius: radii.input,
    backgroundColor: theme.surfaceRaised,
  },
  label: {fontSize: 12, lineHeight: 15},
}));
