import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useEffect, useRef, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {VinylRecord} from '../../database/schema/records';
import {GUTTER, MIN_TOUCH_SIZE} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {EmptyState, ErrorState} from '../EmptyState';
import {SearchInput} from '../forms/SearchInput';
import {DiscogsCredit} from '../media/DiscogsCredit';
import {messages} from './messages';
import type {RecordPages} from './useRecordPages';

interface RecordBrowserProps extends Pick<
  FlashListProps<VinylRecord>,
  'renderItem' | 'numColumns' | 'contentContainerStyle'
> {
  pages: RecordPages;
  searchQuery: string;
  onSearch: (searchQuery: string) => void;
  /** The list returns to its top when this or `searchQuery` changes. */
  orderKey?: string;
  /** Beside the record count. */
  sortControl?: ReactNode;
  loadingState: ReactNode;
  emptyState: ReactNode;
  noResultsAction: {label: string; onPress: () => void};
}

/** The search box, count and list of the Shelf and Wantlist, in every state. */
export function RecordBrowser({
  pages,
  searchQuery,
  onSearch,
  orderKey,
  sortControl,
  loadingState,
  emptyState,
  noResultsAction,
  ...listProps
}: RecordBrowserProps) {
  const {formatMessage} = useIntl();
  const list = useRef<FlashListRef<VinylRecord>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [searchQuery, orderKey]);

  if (pages.isError) {
    return <ErrorState onRetry={pages.retry} />;
  }
  if (!pages.counts) {
    return loadingState;
  }
  const {totalCount, matchCount} = pages.counts;
  if (totalCount === 0) {
    return emptyState;
  }
  return (
    <>
      <View style={styles.tools}>
        <SearchInput
          label={formatMessage(messages.search)}
          value={searchQuery}
          onChangeText={onSearch}
        />
        <View style={styles.summary}>
          <AppText variant="caption" color="textMuted" aria-live="polite">
            {formatMessage(
              matchCount === totalCount
                ? messages.recordCount
                : messages.matchCount,
              {
                count: matchCount,
                total: totalCount,
              },
            )}
          </AppText>
          {sortControl}
        </View>
      </View>
      {matchCount === 0 ? (
        <EmptyState
          art="search"
          title={formatMessage(messages.noResultsTitle)}
          body={formatMessage(messages.noResultsBody)}>
          <Button variant="secondary" icon="plus" {...noResultsAction} />
        </EmptyState>
      ) : (
        <FlashList
          key={listProps.numColumns}
          ref={list}
          data={pages.records}
          keyExtractor={record => record.id}
          // Otherwise a record added or restored at the top stays out of view.
          maintainVisibleContentPosition={{disabled: true}}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onEndReached={pages.loadNextPage}
          onEndReachedThreshold={3}
          ListFooterComponent={<DiscogsCredit />}
          {...listProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {paddingHorizontal: GUTTER},
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
