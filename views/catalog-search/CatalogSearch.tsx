import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AlbumSearchResults} from '../../components/AlbumSearchResults';
import {SearchInput} from '../../components/forms/SearchInput';
import {Header} from '../../components/Header';
import {messages as componentMessages} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {useAlbumSearch} from '../../components/useAlbumSearch';
import {useCloseWithSelection} from '../../components/useCloseWithSelection';
import {GUTTER} from '../../helpers/theme';
import type {RouteProps} from '../../services/routes';
import {messages} from './messages';

export function CatalogSearch({
  initialQuery = '',
  onSelect,
}: RouteProps['CatalogSearch']) {
  const {formatMessage} = useIntl();
  const selectRelease = useCloseWithSelection(onSelect);
  const [text, setText] = useState(initialQuery);
  const search = useAlbumSearch(text);
  return (
    <Screen
      header={<Header kind="close" title={formatMessage(messages.title)} />}>
      <View style={styles.search}>
        <SearchInput
          autoFocus
          label={formatMessage(componentMessages.searchLabel)}
          value={text}
          onChangeText={setText}
        />
      </View>
      <AlbumSearchResults
        search={search}
        onSelect={album => selectRelease(album.release)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({search: {paddingHorizontal: GUTTER}});
