import {
  IconFill,
  IconOutline,
  type FillGlyphMapType,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import {useTheme, type ColorName} from '../helpers/theme';

export type IconName = OutlineGlyphMapType;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Only for names that also exist in the filled set. */
  isFilled?: boolean;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({name, size = 22, color = 'text', isFilled}: IconProps) {
  const theme = useTheme();
  const glyphProps = {
    size,
    color: theme[color],
    allowFontScaling: false,
    'aria-hidden': true,
  };
  return isFilled ? (
    <IconFill name={name as FillGlyphMapType} {...glyphProps} />
  ) : (
    <IconOutline name={name} {...glyphProps} />
  );
}
