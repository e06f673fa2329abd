import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {LinkIllustration} from './LinkIllustration';
import {messages} from './messages';

const BENEFITS = [
  {
    icon: 'appstore',
    title: messages.importBenefit,
    body: messages.importBenefitBody,
  },
  {
    icon: 'heart',
    title: messages.wantlistBenefit,
    body: messages.wantlistBenefitBody,
  },
  {
    icon: 'safety',
    title: messages.controlBenefit,
    body: messages.controlBenefitBody,
  },
] as const;

export function Introduction() {
  const {formatMessage} = useIntl();
  return (
    <>
      <View style={styles.hero}>
        <LinkIllustration />
        <AppText variant="headline" role="heading" align="center">
          {formatMessage(messages.introductionTitle)}
        </AppText>
        <AppText color="textMuted" align="center">
          {formatMessage(messages.introductionBody)}
        </AppText>
      </View>
      <SettingsGroup>
        {BENEFITS.map(({icon, title, body}) => (
          <SettingsRow
            key={icon}
            icon={icon}
            title={formatMessage(title)}
            description={formatMessage(body)}
          />
        ))}
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, justifyContent: 'center', gap: 8, paddingBottom: 8},
});
