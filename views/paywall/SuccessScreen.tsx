import {useEffect, useRef} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Disc} from '../../components/cover/Disc';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/useToast';
import {commonMessages} from '../../i18n/commonMessages';
import {useScreenState} from '../../services/navigator';
import type {RouteProps} from '../../services/routes';
import {FeatureList} from './FeatureList';
import {messages} from './messages';

export function SuccessScreen({feature, onPurchased}: RouteProps['Paywall']) {
  const {formatMessage} = useIntl();
  const {navigator, isFocused} = useScreenState();
  const {showToast} = useToast();
  const hasContinued = useRef(false);

  useEffect(() => {
    if (onPurchased !== undefined && isFocused && !hasContinued.current) {
      hasContinued.current = true;
      showToast(formatMessage(messages.successTitle));
      void navigator.close().then(onPurchased);
    }
  }, [formatMessage, isFocused, navigator, onPurchased, showToast]);

  return (
    <Screen
      isScrollable
      header={<Header kind="close" />}
      footer={
        <Button
          label={formatMessage(commonMessages.done)}
          onPress={() => navigator.close()}
        />
      }>
      <View style={styles.success}>
        <View style={styles.hero}>
          <Disc isSpinning size={168} labelColor="wanted" />
          <AppText variant="title" role="heading" align="center">
            {formatMessage(messages.successTitle)}
          </AppText>
          <AppText color="textMuted" align="center">
            {formatMessage(messages.successBody)}
          </AppText>
        </View>
        <FeatureList firstFeature={feature} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: 12},
  success: {flexGrow: 1, justifyContent: 'center', gap: 20},
});
