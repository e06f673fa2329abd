import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import type {DigMode} from '../../dig/types';
import {messages} from './messages';

interface ModeHintProps {
  mode: Exclude<DigMode, 'typed'>;
  onTypeDigits: () => void;
}

export function ModeHint({mode, onTypeDigits}: ModeHintProps) {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.hint}>
      <AppText align="center" maxFontSizeMultiplier={1.4}>
        {formatMessage(messages[`${mode}Hint`])}
      </AppText>
      {mode === 'barcode' && (
        <Button
          isCompact
          variant="secondary"
          icon="number"
          label={formatMessage(messages.typeDigits)}
          onPress={onTypeDigits}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {alignItems: 'center', gap: 12, paddingBottom: 12},
});
