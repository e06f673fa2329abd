import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {commonMessages} from '../../i18n/commonMessages';
import {Button} from '../Button';

interface ConfirmButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmButtons({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmButtonsProps) {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.buttons}>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button
        variant="outline"
        label={cancelLabel ?? formatMessage(commonMessages.cancel)}
        onPress={() => onAnswer(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({buttons: {gap: 8, marginTop: 8}});
