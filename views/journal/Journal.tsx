import {FlashList} from '@shopify/flash-list';
import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {DiscogsCredit} from '../../components/media/DiscogsCredit';
import {Screen} from '../../components/Screen';
import {SkeletonRows} from '../../components/Skeleton';
import {Touchable} from '../../components/Touchable';
import {usePremiumGate} from '../../components/usePremiumGate';
import type {Queries} from '../../database/database';
import {
  JOURNAL_PAGE_SIZE,
  JOURNAL_TABLES,
  listJournalEntries,
} from '../../database/journal';
import {useLiveQuery} from '../../database/useLiveQuery';
import {GUTTER} from '../../helpers/theme';
import {useNavigator, useScreenState} from '../../services/navigator';
import {selectIsPremium} from '../../store/entitlement';
import {useAppSelector} from '../../store/store';
import {CrateArt} from './CrateArt';
import {DigCard} from './DigCard';
import {LockedDigRow} from './LockedDigRow';
import {messages} from './messages';

function EmptyJournal() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  return (
    <EmptyState
      art={<CrateArt />}
      title={formatMessage(messages.emptyTitle)}
      body={formatMessage(messages.emptyBody)}>
      <Button
        icon="scan"
        label={formatMessage(messages.startDig)}
        onPress={() => navigator.selectTab('Dig')}
      />
    </EmptyState>
  );
}

function UnlockLink() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  return (
    <Touchable
      onPress={() => navigator.open('Paywall', {feature: 'journal'})}
      style={styles.unlockLink}>
      <AppText variant="caption" color="textMuted" align="center">
        {formatMessage(messages.olderDigsKept)}{' '}
        <AppText variant="captionStrong" color="accent">
          {formatMessage(messages.unlock)}
        </AppText>
      </AppText>
    </Touchable>
  );
}

function JournalContent() {
  const {navigator, isFocused} = useScreenState();
  const runWithPremium = usePremiumGate();
  const isPremium = useAppSelector(selectIsPremium);
  const [limit, setLimit] = useState(JOURNAL_PAGE_SIZE);
  const query = useCallback(
    (queries: Queries) => listJournalEntries(queries, {isPremium, limit}),
    [isPremium, limit],
  );
  // A hidden Journal would otherwise reload for each sleeve flipped in a dig.
  const tables = isFocused ? JOURNAL_TABLES : [];
  const {data: entries, error, retry} = useLiveQuery(query, tables);

  if (entries === undefined) {
    return error ? <ErrorState onRetry={retry} /> : <SkeletonRows />;
  }
  if (entries.length === 0) {
    return <EmptyJournal />;
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.dig.id}
      getItemType={entry => entry.status}
      renderItem={({item: entry}) => {
        const openDig = () =>
          navigator.open('DigDetail', {digId: entry.dig.id});
        return entry.status === 'open' ? (
          <DigCard entry={entry} onOpen={openDig} />
        ) : (
          <LockedDigRow
            dig={entry.dig}
            onPress={() => runWithPremium('journal', openDig)}
          />
        );
      }}
      ListFooterComponent={
        <>
          {entries.some(entry => entry.status === 'locked') && <UnlockLink />}
          <DiscogsCredit />
        </>
      }
      // By default the list would keep its position, hiding a new dig above it.
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={() => setLimit(entries.length + JOURNAL_PAGE_SIZE)}
      contentContainerStyle={styles.content}
    />
  );
}

export function Journal() {
  const {formatMessage} = useIntl();
  return (
    <Screen
      header={<Header kind="tab" title={formatMessage(messages.title)} />}>
      <JournalContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 16},
  unlockLink: {justifyContent: 'center'},
});
