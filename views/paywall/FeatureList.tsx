import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import type {PremiumFeature} from '../../services/routes';
import {messages} from './messages';

const FEATURES: {name: PremiumFeature; icon: IconName}[] = [
  {name: 'lookCloser', icon: 'eye'},
  {name: 'labelPressing', icon: 'aim'},
  {name: 'journal', icon: 'book'},
];

/** Lists `firstFeature`, the one that the user asked for, before the others. */
export function FeatureList({firstFeature}: {firstFeature?: PremiumFeature}) {
  const {formatMessage} = useIntl();
  const features = [
    ...FEATURES.filter(({name}) => name === firstFeature),
    ...FEATURES.filter(({name}) => name !== firstFeature),
  ];
  return (
    <View style={styles.list}>
      {features.map(({name, icon}) => (
        <View key={name} accessible style={styles.feature}>
          <Icon name={icon} size={24} color="accent" />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">
              {formatMessage(messages[`${name}Title`])}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatMessage(messages[`${name}Body`])}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 14, paddingVertical: 8},
  feature: {flexDirection: 'row', alignItems: 'center', gap: 14},
  texts: {flex: 1},
});
