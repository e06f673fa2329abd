import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Disc} from '../components/cover/Disc';
import {EmptyState} from '../components/EmptyState';
import {ThemeContext} from '../helpers/theme';
import {commonMessages} from '../i18n/commonMessages';
import {messages} from './messages';
import {useSystemTheme} from './useAppTheme';

export function StartupScreen({hasFailed}: {hasFailed: boolean}) {
  const {formatMessage} = useIntl();
  const theme = useSystemTheme();
  return (
    <ThemeContext value={theme}>
      <View style={[styles.screen, {backgroundColor: theme.background}]}>
        {hasFailed ? (
          <EmptyState
            art="warning"
            title={formatMessage(messages.startFailedTitle)}
            body={formatMessage(messages.startFailedBody)}
          />
        ) : (
          <View
            role="progressbar"
            aria-label={formatMessage(commonMessages.loading)}
            style={styles.progress}>
            <Disc size={120} isSpinning />
          </View>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, justifyContent: 'center'},
  progress: {alignSelf: 'center'},
});
