import {useField} from 'formik';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../AppText';
import {Input, type InputProps} from './Input';

interface FieldProps extends InputProps {
  /** The key of a string value in the enclosing Formik form. */
  name: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A labelled Formik input that shows its error once it has been visited. */
export function Field({name, containerStyle, ...inputProps}: FieldProps) {
  const [field, meta, helpers] = useField<string>(name);
  const error = meta.touched ? meta.error : undefined;
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="captionStrong" color="textMuted" aria-hidden>
        {inputProps.label}
      </AppText>
      <Input
        value={field.value}
        isInvalid={error !== undefined}
        onChangeText={value => helpers.setValue(value)}
        onBlur={() => helpers.setTouched(true)}
        {...inputProps}
      />
      {error !== undefined && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 6}});
