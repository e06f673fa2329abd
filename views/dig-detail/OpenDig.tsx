import {FlashList} from '@shopify/flash-list';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DigItemRow} from '../../components/DigItemRow';
import {DigStats} from '../../components/DigStats';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {DiscogsCredit} from '../../components/media/DiscogsCredit';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import type {OpenDigDetail} from '../../database/journal';
import {GUTTER} from '../../helpers/theme';
import {formatDigDateAndDuration, formatDigName} from './digText';
import {ListenLaterList} from './ListenLaterList';
import {messages} from './messages';
import {useDigActions} from './useDigActions';
import {useDigItemActions} from './useDigItemActions';

export function OpenDig({
  detail: {dig, summary, items},
}: {
  detail: OpenDigDetail;
}) {
  const intl = useIntl();
  const {promptRename, confirmDelete} = useDigActions(dig);
  const openItemActions = useDigItemActions();

  const actions = (
    <>
      <IconButton
        icon="edit"
        label={intl.formatMessage(messages.rename)}
        onPress={promptRename}
      />
      <IconButton
        icon="delete"
        label={intl.formatMessage(messages.delete)}
        onPress={confirmDelete}
      />
    </>
  );
  const overview = (
    <View style={styles.overview}>
      <View>
        <AppText variant="title" role="heading">
          {formatDigName(intl, dig)}
        </AppText>
        <AppText color="textMuted">
          {formatDigDateAndDuration(intl, dig)}
        </AppText>
      </View>
      <Card>
        <DigStats summary={summary} />
      </Card>
      <ListenLaterList items={items.filter(item => item.listenLater)} />
      <SectionTitle>{intl.formatMessage(messages.sleeves)}</SectionTitle>
    </View>
  );
  return (
    <Screen header={<Header kind="back" actions={actions} />}>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        ListHeaderComponent={overview}
        ListFooterComponent={<DiscogsCredit />}
        renderItem={({item}) => (
          <DigItemRow item={item} onPress={() => openItemActions(item)} />
        )}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingBottom: 24},
  overview: {gap: 12},
});
