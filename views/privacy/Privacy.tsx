import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {messages} from './messages';
import {TopicCard} from './TopicCard';

const TOPICS = [
  {name: 'phone', icon: 'mobile'},
  {name: 'camera', icon: 'camera'},
  {name: 'media', icon: 'play-circle'},
  {name: 'account', icon: 'user'},
  {name: 'premium', icon: 'crown'},
  {name: 'crash', icon: 'bug'},
  {name: 'usage', icon: 'bar-chart'},
  {name: 'mlKit', icon: 'scan'},
  {name: 'network', icon: 'global'},
] as const;

export function Privacy() {
  const {formatMessage} = useIntl();
  return (
    <Screen
      isScrollable
      header={<Header kind="back" title={formatMessage(messages.title)} />}>
      <AppText>{formatMessage(messages.summary)}</AppText>
      {TOPICS.map(({name, icon}) => (
        <TopicCard
          key={name}
          icon={icon}
          title={formatMessage(messages[`${name}Title`])}
          body={formatMessage(messages[`${name}Body`])}
        />
      ))}
    </Screen>
  );
}
