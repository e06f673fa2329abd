import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {PendingSweepBanner} from '../../components/PendingSweepBanner';
import {RecordBrowser} from '../../components/records/RecordBrowser';
import {RecordRow} from '../../components/records/RecordRow';
import {useRecordPages} from '../../components/records/useRecordPages';
import {Screen} from '../../components/Screen';
import {SkeletonRows} from '../../components/Skeleton';
import type {VinylRecord} from '../../database/schema/records';
import {GUTTER} from '../../helpers/theme';
import {useNavigator} from '../../services/navigator';
import {selectSettings, updateSettings} from '../../store/settings';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {EmptyShelf} from './EmptyShelf';
import {GridSkeleton} from './GridSkeleton';
import {messages} from './messages';
import {RecordTile} from './RecordTile';
import {SortButton} from './SortButton';
import {GRID_GAP, useGridLayout} from './useGridLayout';

export function Shelf() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const {shelfLayout, shelfSort} = useAppSelector(selectSettings);
  const [searchQuery, setSearchQuery] = useState('');
  const pages = useRecordPages({status: 'owned', sort: shelfSort, searchQuery});
  const {columnCount, coverSize} = useGridLayout();
  const isGrid = shelfLayout === 'grid';
  const addAction = {
    label: formatMessage(messages.add),
    onPress: () => navigator.open('EditRecord', {status: 'owned'}),
  };

  const renderRecord = useCallback(
    ({item}: {item: VinylRecord}) =>
      isGrid ? (
        <RecordTile record={item} coverSize={coverSize} />
      ) : (
        <RecordRow record={item} />
      ),
    [isGrid, coverSize],
  );

  const headerActions = Boolean(pages.counts?.totalCount) && (
    <>
      <IconButton icon="plus" {...addAction} />
      <IconButton
        icon={isGrid ? 'unordered-list' : 'appstore'}
        label={formatMessage(isGrid ? messages.showList : messages.showGrid)}
        onPress={() =>
          dispatch(updateSettings({shelfLayout: isGrid ? 'list' : 'grid'}))
        }
      />
    </>
  );

  return (
    <Screen
      header={
        <Header
          kind="tab"
          title={formatMessage(messages.title)}
          actions={headerActions}
        />
      }>
      <PendingSweepBanner style={styles.banner} />
      <RecordBrowser
        pages={pages}
        searchQuery={searchQuery}
        onSearch={setSearchQuery}
        orderKey={shelfSort}
        sortControl={
          <SortButton
            sort={shelfSort}
            onChange={sort => dispatch(updateSettings({shelfSort: sort}))}
          />
        }
        loadingState={isGrid ? <GridSkeleton /> : <SkeletonRows />}
        emptyState={<EmptyShelf />}
        noResultsAction={addAction}
        renderItem={renderRecord}
        numColumns={isGrid ? columnCount : 1}
        contentContainerStyle={isGrid ? styles.grid : styles.list}
      />
      {pages.records.length > 0 && searchQuery === '' && (
        <Button
          icon="camera"
          label={formatMessage(messages.sweep)}
          onPress={() => navigator.open('Sweep', {})}
          style={styles.sweepButton}
        />
      )}
    </Screen>
  );
}

// Lets the last record scroll clear of the Sweep button.
const LIST_BOTTOM_PADDING = 92;

const styles = StyleSheet.create({
  banner: {marginHorizontal: GUTTER, marginBottom: 12},
  grid: {
    paddingHorizontal: GUTTER - GRID_GAP / 2,
    paddingBottom: LIST_BOTTOM_PADDING,
  },
  list: {paddingBottom: LIST_BOTTOM_PADDING},
  sweepButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    boxShadow: '0 6px 20px #00000059',
  },
});
