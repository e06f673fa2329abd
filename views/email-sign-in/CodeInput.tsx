import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {createStylesHook, radii, useTheme} from '../../helpers/theme';
import {messages} from './messages';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** One invisible input over the cells, so that autofill and paste work. */
export function CodeInput({code, isInvalid, onChangeCode}: CodeInputProps) {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({length: CODE_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalidCell,
              isFocused && index === code.length && styles.activeCell,
            ]}>
            <AppText variant="headline">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={formatMessage(messages.codeLabel)}
        value={code}
        // `maxLength` would cut a pasted "123 456" before its space is removed.
        onChangeText={text =>
          onChangeCode(text.replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={theme.scheme}
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  cells: {flexDirection: 'row', gap: 8},
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: theme.border,
    borderRadius: radii.input,
    backgroundColor: theme.surfaceRaised,
  },
  activeCell: {borderColor: theme.accent},
  invalidCell: {borderColor: theme.danger},
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {opacity: 0.02, color: theme.surfaceRaised},
}));
