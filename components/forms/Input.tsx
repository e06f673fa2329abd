import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createStylesHook, fonts, radii, useTheme} from '../../helpers/theme';
import {Icon, type IconName} from '../Icon';

export interface InputProps extends TextInputProps {
  /** The accessible name. `Field` also shows it. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  icon,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const styles = useStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {icon && <Icon name={icon} size={18} color="textMuted" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.textMuted}
        selectionColor={theme.accent}
        keyboardAppearance={theme.scheme}
        maxFontSizeMultiplier={2}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 13,
    borderWidth: 1,
    borderColor: theme.surfaceRaised,
    borderRadius: radii.input,
    backgroundColor: theme.surfaceRaised,
  },
  focused: {borderColor: theme.accent},
  invalid: {borderColor: theme.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingVertical: 10,
    paddingLeft: 0,
    paddingRight: 12,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: theme.text,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
}));
