import type {ReactNode} from 'react';
import {DialogsProvider} from '../components/dialogs/DialogsProvider';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {ToastHost} from '../components/ToastHost';
import {ThemeContext, themes} from '../helpers/theme';
import {ScreenContext, type ScreenState} from '../services/navigator';
import {useAppTheme} from './useAppTheme';

interface ScreenShellProps {
  screenState: ScreenState;
  isAlwaysDark?: boolean;
  isTabRoot?: boolean;
  children: ReactNode;
}

/** What each screen has of its own: theme, navigator, dialogs and error boundary. */
export function ScreenShell({
  screenState,
  isAlwaysDark,
  isTabRoot,
  children,
}: ScreenShellProps) {
  const appTheme = useAppTheme();
  return (
    <ThemeContext value={isAlwaysDark ? themes.dark : appTheme}>
      <ScreenContext value={screenState}>
        <ErrorBoundary isTabRoot={isTabRoot}>
          <DialogsProvider>{children}</DialogsProvider>
        </ErrorBoundary>
        {screenState.isFocused && <ToastHost />}
      </ScreenContext>
    </ThemeContext>
  );
}
