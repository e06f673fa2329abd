import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {SleeveWithDisc} from '../../components/cover/SleeveWithDisc';
import {ErrorState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {digItems, digs} from '../../database/schema/digs';
import {records} from '../../database/schema/records';
import {useLiveQuery} from '../../database/useLiveQuery';
import {useNavigator} from '../../services/navigator';
import {ActiveDigCard} from './ActiveDigCard';
import {BuzzLegend} from './BuzzLegend';
import {loadDigHome} from './loadDigHome';
import {messages} from './messages';
import {StartDigForm} from './StartDigForm';

export function Dig() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {width, height} = useWindowDimensions();
  const {data, error, retry} = useLiveQuery(loadDigHome, [
    digs,
    digItems,
    records,
  ]);
  const header = <Header kind="tab" title={formatMessage(messages.title)} />;
  if (error) {
    return (
      <Screen header={header}>
        <ErrorState onRetry={retry} />
      </Screen>
    );
  }

  const activeDig = data?.activeDig;
  const footer = activeDig ? (
    <Button
      icon="scan"
      label={formatMessage(messages.resume)}
      onPress={() => navigator.open('DigCamera', {digId: activeDig.dig.id})}
    />
  ) : data ? (
    <StartDigForm />
  ) : (
    <Skeleton style={styles.formSkeleton} />
  );
  const featuredRelease = data?.latestWanted ?? {
    releaseId: null,
    masterId: null,
    title: formatMessage(messages.featuredTitle),
    artist: formatMessage(messages.featuredArtist),
  };

  return (
    <Screen header={header} footer={footer} isScrollable>
      <View style={styles.hero}>
        <SleeveWithDisc
          release={featuredRelease}
          size={Math.min(width * 0.54, height * 0.25)}
        />
      </View>
      <View style={styles.intro}>
        <AppText variant="headline" role="heading">
          {formatMessage(messages.headline)}
        </AppText>
        <AppText color="textMuted">{formatMessage(messages.body)}</AppText>
      </View>
      {activeDig ? <ActiveDigCard {...activeDig} /> : <BuzzLegend />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, justifyContent: 'center'},
  intro: {gap: 4},
  formSkeleton: {height: 106},
});
