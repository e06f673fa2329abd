import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Header} from '../../components/Header';
import {OwnerConflictNotice} from '../../components/OwnerConflictNotice';
import {Screen} from '../../components/Screen';
import {commonMessages} from '../../i18n/commonMessages';
import {useServices} from '../../services/services';
import {AboutSection} from './AboutSection';
import {AccountSection} from './AccountSection';
import {AppearanceSection} from './AppearanceSection';
import {messages} from './messages';
import {PremiumSection} from './PremiumSection';
import {RecordsSection} from './RecordsSection';

export function Settings() {
  const {formatMessage} = useIntl();
  const {appVersion} = useServices().config;
  return (
    <Screen
      isScrollable
      header={
        <Header kind="back" title={formatMessage(commonMessages.settings)} />
      }>
      <OwnerConflictNotice />
      <AccountSection />
      <PremiumSection />
      <AppearanceSection />
      <RecordsSection />
      <AboutSection />
      <AppText variant="mono" color="textMuted" align="center">
        {formatMessage(messages.version, {version: appVersion})}
      </AppText>
    </Screen>
  );
}
