import {FlashList} from '@shopify/flash-list';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import licences from '../../assets/licences.json';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {GUTTER} from '../../helpers/theme';
import {TopicCard} from '../privacy/TopicCard';
import {LicenceRow} from './LicenceRow';
import {messages} from './messages';

const CREDITS = [
  {name: 'discogs', icon: 'database'},
  {name: 'previews', icon: 'play-circle'},
  {name: 'engines', icon: 'mobile'},
] as const;

function Credits() {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.credits}>
      {CREDITS.map(({name, icon}) => (
        <TopicCard
          key={name}
          icon={icon}
          title={formatMessage(messages[`${name}Title`])}
          body={formatMessage(messages[`${name}Body`])}
        />
      ))}
      <SectionTitle>{formatMessage(messages.licences)}</SectionTitle>
    </View>
  );
}

export function Notices() {
  const {formatMessage} = useIntl();
  return (
    <Screen
      header={<Header kind="back" title={formatMessage(messages.title)} />}>
      <FlashList
        data={licences}
        keyExtractor={licence => licence.name}
        ListHeaderComponent={Credits}
        renderItem={({item}) => <LicenceRow licence={item} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24},
  credits: {gap: 12},
});
