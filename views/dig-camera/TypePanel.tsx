import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AlbumSearchResults} from '../../components/AlbumSearchResults';
import {SearchInput} from '../../components/forms/SearchInput';
import {messages as componentMessages} from '../../components/messages';
import {useAlbumSearch} from '../../components/useAlbumSearch';
import {useToast} from '../../components/useToast';
import {GUTTER} from '../../helpers/theme';
import type {AlbumCandidate} from '../../identification/types';
import {useDigController} from './useDigController';

interface TypePanelProps {
  isNumeric: boolean;
  hasCard: boolean;
}

export function TypePanel({isNumeric, hasCard}: TypePanelProps) {
  const {formatMessage} = useIntl();
  const controller = useDigController();
  const {runAction} = useToast();
  const [text, setText] = useState('');
  const search = useAlbumSearch(text);

  function selectAlbum(album: AlbumCandidate) {
    Keyboard.dismiss();
    return runAction(() =>
      controller.pickTypedAlbum(album, search.data?.barcode ?? undefined),
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.search}>
        <SearchInput
          autoFocus
          selectTextOnFocus
          label={formatMessage(componentMessages.searchLabel)}
          inputMode={isNumeric ? 'numeric' : 'text'}
          value={text}
          onFocus={() => controller.setMode('typed')}
          onChangeText={nextText => {
            setText(nextText);
            controller.setMode('typed');
          }}
          onSubmitEditing={() => runAction(() => controller.submitText(text))}
        />
      </View>
      {!hasCard && (
        <AlbumSearchResults search={search} onSelect={selectAlbum} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, minHeight: 60},
  search: {paddingHorizontal: GUTTER, paddingTop: 6},
});
