import {createContext, useContext} from 'react';
import {StyleSheet, type TextStyle} from 'react-native';

export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#14110F',
  surface: '#211C19',
  surfaceRaised: '#2E2823',
  border: '#39322C',
  text: '#F6EFE6',
  textMuted: '#ADA296',
  accent: '#FF7445',
  onAccent: '#14110F',
  owned: '#5FD39A',
  wanted: '#FFC94A',
  new: '#8FB8FF',
  danger: '#FF8A80',
  scrim: '#000000B8',
};

export type ColorName = keyof typeof darkColors;

export interface Theme extends Record<ColorName, string> {
  scheme: ColorScheme;
}

export const themes: Record<ColorScheme, Theme> = {
  dark: {scheme: 'dark', ...darkColors},
  light: {
    scheme: 'light',
    background: '#F7F2EA',
    surface: '#FFFDF9',
    surfaceRaised: '#EDE5D9',
    border: '#DFD6C8',
    text: '#1C1714',
    textMuted: '#665C52',
    accent: '#BC3A15',
    onAccent: '#FFFFFF',
    owned: '#116B42',
    wanted: '#805300',
    new: '#2456B8',
    danger: '#B3261E',
    scrim: '#1C171480',
  },
};

/** Each value is the font's PostScript name and its file name. */
export const fonts = {
  display: 'BricolageGrotesque-ExtraBold',
  heading: 'BricolageGrotesque-Bold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  mono: 'IBMPlexMono-Medium',
};

export const typography = {
  title: {fontFamily: fonts.display, fontSize: 34, lineHeight: 40},
  headline: {fontFamily: fonts.heading, fontSize: 26, lineHeight: 31},
  heading: {fontFamily: fonts.heading, fontSize: 20, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  mono: {fontFamily: fonts.mono, fontSize: 12, lineHeight: 17},
} satisfies Record<string, TextStyle>;

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const radii = {cover: 6, input: 12, card: 16, sheet: 24, round: 999};

/** Returns the six-digit hex `color` at a low opacity, for tinted fills. */
export function getTint(color: string): string {
  return `${color}1F`;
}

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(themes.light)),
    dark: StyleSheet.create(defineStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
