import {StyleSheet, View} from 'react-native';
import {PlaceholderArt} from '../../components/cover/PlaceholderArt';
import {radii} from '../../helpers/theme';

const SLEEVE_SIZE = 116;

const SLEEVES = [
  {albumKey: 'journal:1', translateX: -66, translateY: 10, rotate: '-13deg'},
  {albumKey: 'journal:2', translateX: 66, translateY: 10, rotate: '13deg'},
  {albumKey: 'journal:3', translateX: 0, translateY: -4, rotate: '0deg'},
];

/** Three fanned sleeves, for the empty journal. */
export function CrateArt() {
  return (
    <View style={styles.art}>
      {SLEEVES.map(({albumKey, translateX, translateY, rotate}) => (
        <View
          key={albumKey}
          style={[
            styles.sleeve,
            {transform: [{translateX}, {translateY}, {rotate}]},
          ]}>
          <PlaceholderArt
            albumKey={albumKey}
            artist=""
            title=""
            size={SLEEVE_SIZE}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  art: {width: SLEEVE_SIZE, height: SLEEVE_SIZE + 24},
  sleeve: {position: 'absolute', borderRadius: radii.cover, overflow: 'hidden'},
});
