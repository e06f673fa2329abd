import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii} from '../../helpers/theme';
import {PlaceholderArt} from './PlaceholderArt';

interface BlankSleeveProps {
  /** Selects the palette and the pattern. */
  albumKey: string;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A generated sleeve without text, for illustrations. */
export function BlankSleeve({albumKey, size, style}: BlankSleeveProps) {
  return (
    <View style={[styles.sleeve, style]}>
      <PlaceholderArt albumKey={albumKey} artist="" title="" size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  sleeve: {borderRadius: radii.cover, overflow: 'hidden'},
});
