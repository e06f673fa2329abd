import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {commonMessages} from '../../i18n/commonMessages';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import type {Choice} from './dialogs';

interface ChoiceListProps<Value> {
  choices: Choice<Value>[];
  onAnswer: (value: Value | null) => void;
}

export function ChoiceList<Value>({choices, onAnswer}: ChoiceListProps<Value>) {
  const {formatMessage} = useIntl();
  return (
    <View>
      {choices.map((choice, index) => {
        const color = choice.isDestructive ? 'danger' : 'text';
        return (
          <Touchable
            key={index}
            role={choice.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={choice.isSelected}
            onPress={() => onAnswer(choice.value)}
            style={styles.choice}>
            {choice.icon && <Icon name={choice.icon} color={color} />}
            <View style={styles.texts}>
              <AppText variant="bodyStrong" color={color}>
                {choice.label}
              </AppText>
              {choice.description !== undefined && (
                <AppText variant="caption" color="textMuted">
                  {choice.description}
                </AppText>
              )}
            </View>
            {choice.isSelected && <Icon name="check" color="accent" />}
          </Touchable>
        );
      })}
      <Button
        variant="outline"
        label={formatMessage(commonMessages.cancel)}
        onPress={() => onAnswer(null)}
        style={styles.cancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 8,
  },
  texts: {flex: 1},
  cancel: {marginTop: 8},
});
