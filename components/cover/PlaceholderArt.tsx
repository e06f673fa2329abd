import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Svg from 'react-native-svg';
import {fonts} from '../../helpers/theme';
import {PatternShapes} from './PatternShapes';
import {getPlaceholderDesign} from './placeholderDesign';

const MIN_SIZE_WITH_TEXT = 110;

interface PlaceholderArtProps {
  albumKey: string;
  artist: string;
  title: string;
  size: number;
}

export const PlaceholderArt = memo(function GeneratedSleeve({
  albumKey,
  artist,
  title,
  size,
}: PlaceholderArtProps) {
  const {palette, pattern} = getPlaceholderDesign(albumKey);
  const titleSize = size * 0.105;
  return (
    <View
      testID="placeholder-art"
      style={{backgroundColor: palette.background}}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <PatternShapes pattern={pattern} palette={palette} />
      </Svg>
      {size >= MIN_SIZE_WITH_TEXT && (
        <View style={[StyleSheet.absoluteFill, {padding: size * 0.075}]}>
          <Text
            allowFontScaling={false}
            numberOfLines={2}
            style={{
              fontFamily: fonts.heading,
              fontSize: titleSize,
              lineHeight: titleSize * 1.12,
              color: palette.text,
            }}>
            {title}
          </Text>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={{
              marginTop: size * 0.01,
              fontFamily: fonts.medium,
              fontSize: size * 0.066,
              color: palette.text,
            }}>
            {artist}
          </Text>
        </View>
      )}
    </View>
  );
});
