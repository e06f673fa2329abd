import {useIntl} from 'react-intl';
import {FlatList, StyleSheet} from 'react-native';
import {joinDetails} from '../helpers/format';
import {GUTTER} from '../helpers/theme';
import type {AlbumCandidate} from '../identification/types';
import {getAlbumKey} from '../recognition/release';
import {OutcomeChip} from './Chip';
import {EmptyState, ErrorState} from './EmptyState';
import {messages} from './messages';
import {Notice} from './Notice';
import {ReleaseRow} from './ReleaseRow';
import {SkeletonRows} from './Skeleton';
import type {useAlbumSearch} from './useAlbumSearch';

interface AlbumSearchResultsProps {
  search: ReturnType<typeof useAlbumSearch>;
  onSelect: (album: AlbumCandidate) => void;
}

export function AlbumSearchResults({
  search,
  onSelect,
}: AlbumSearchResultsProps) {
  const {formatMessage} = useIntl();
  if (search.error) {
    return <ErrorState onRetry={search.retry} />;
  }
  if (search.data === undefined) {
    return <SkeletonRows />;
  }
  const {query, albums, hasBadCheckDigit} = search.data;
  if (query === '') {
    return (
      <EmptyState
        art="search"
        title={formatMessage(messages.searchPromptTitle)}
        body={formatMessage(messages.searchPromptBody)}
      />
    );
  }
  if (albums.length === 0) {
    return (
      <EmptyState
        art={hasBadCheckDigit ? 'barcode' : 'question'}
        title={formatMessage(
          hasBadCheckDigit ? messages.badBarcodeTitle : messages.noAlbumsTitle,
        )}
        body={formatMessage(
          hasBadCheckDigit ? messages.badCheckDigit : messages.noAlbumsBody,
        )}
      />
    );
  }
  return (
    <FlatList
      data={albums}
      keyExtractor={album => getAlbumKey(album.release)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        hasBadCheckDigit ? (
          <Notice
            isError
            icon="barcode"
            message={formatMessage(messages.badCheckDigit)}
          />
        ) : null
      }
      renderItem={({item: album}) => (
        <ReleaseRow
          release={album.release}
          details={joinDetails(album.release.label, album.release.format)}
          badge={<OutcomeChip outcome={album.outcome} />}
          onPress={() => onSelect(album)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: GUTTER, paddingVertical: 8},
});
