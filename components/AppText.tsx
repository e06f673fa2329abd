import {Text, type TextProps} from 'react-native';
import {typography, useTheme, type ColorName} from '../helpers/theme';

export type TextVariant = keyof typeof typography;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

// Display sizes are already large, and at full scale one word overflows a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.25,
  headline: 1.4,
  heading: 1.6,
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        {color: theme[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
