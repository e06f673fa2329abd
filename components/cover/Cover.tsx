import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {radii} from '../../helpers/theme';
import {getAlbumKey, type ReleaseFields} from '../../recognition/release';
import {useArtUrl} from '../media/useArtUrl';
import {PlaceholderArt} from './PlaceholderArt';

export type CoverRelease = Pick<
  ReleaseFields,
  'releaseId' | 'masterId' | 'artist' | 'title'
>;

function FadingArt({uri}: {uri: string}) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.Image
      testID="cover-art"
      source={{uri}}
      onLoad={() => opacity.set(withTiming(1, {duration: 220}))}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    />
  );
}

/** A generated sleeve; the real art fades in over it when there is any. */
export function Cover({release, size}: {release: CoverRelease; size: number}) {
  const artUrl = useArtUrl(release.releaseId);
  return (
    <View aria-hidden style={[styles.cover, {width: size, height: size}]}>
      <PlaceholderArt
        albumKey={getAlbumKey(release)}
        artist={release.artist}
        title={release.title}
        size={size}
      />
      {artUrl !== null && <FadingArt key={artUrl} uri={artUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {borderRadius: radii.cover, overflow: 'hidden'},
});
