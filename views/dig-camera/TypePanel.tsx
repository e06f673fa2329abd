import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, StyleSheet, View} from 'react-native';
import {AlbumSearchResults} from '../../components/AlbumSearchResults';
import {SearchInput} from '../../components/forms/SearchInput';
import {messages as componentMessages} from '../../components/messages';
import {useAlbumSearch} from '../../components/useAlbumSearch';
import {useToast} from '../../components/useToast';
import type {DigCard} from '../../dig/types';
import {GUTTER} from '../../helpers/theme';
import type {AlbumCandidate} from '../../identification/types';
import {ResultArt} from './ResultArt';
import {useDigController} from './useDigController';

interface TypePanelProps {
  isNumeric: boolean;
  card: DigCard | null;
}

export function TypePanel({isNumeric, card}: TypePanelProps) {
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
      {card?.kind === 'result' && (
        <ResultArt release={card.candidate.release} />
      )}
      {card === null && (
        <AlbumSearchResults search={search} onSelect={selectAlbum} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, minHeight: 60},
  search: {paddingHorizontal: GUTTER, paddingTop: 6},
});
