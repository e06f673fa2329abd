import {useColorScheme} from 'react-native';
import {themes, type Theme} from '../helpers/theme';
import {selectThemePreference} from '../store/settings';
import {useAppSelector} from '../store/store';

export function useSystemTheme(): Theme {
  return useColorScheme() === 'light' ? themes.light : themes.dark;
}

/** The system's theme, unless Settings overrides it. */
export function useAppTheme(): Theme {
  const systemTheme = useSystemTheme();
  const preference = useAppSelector(selectThemePreference);
  return preference === 'system' ? systemTheme : themes[preference];
}
