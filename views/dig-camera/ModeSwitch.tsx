import {useIntl} from 'react-intl';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {DigMode} from '../../dig/types';
import {createStylesHook, radii} from '../../helpers/theme';
import {messages} from './messages';

const MIN_WIDTH_WITH_ICONS = 360;

const MODES: {mode: DigMode; icon: IconName}[] = [
  {mode: 'cover', icon: 'picture'},
  {mode: 'barcode', icon: 'barcode'},
  {mode: 'label', icon: 'aim'},
  {mode: 'typed', icon: 'font-size'},
];

interface ModeSwitchProps {
  selectedMode: DigMode;
  onSelect: (mode: DigMode) => void;
}

export function ModeSwitch({selectedMode, onSelect}: ModeSwitchProps) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  return (
    <View role="radiogroup" style={styles.track}>
      {MODES.map(({mode, icon}) => {
        const isSelected = mode === selectedMode;
        const color = isSelected ? 'background' : 'text';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(mode)}
            style={[styles.option, isSelected && styles.selected]}>
            {hasIcons && <Icon name={icon} size={16} color={color} />}
            <AppText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={1.2}>
              {formatMessage(messages[mode])}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  track: {
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: theme.scrim,
  },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.round,
  },
  selected: {backgroundColor: theme.text},
}));
