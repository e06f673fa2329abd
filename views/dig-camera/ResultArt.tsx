import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SleeveWithDisc} from '../../components/cover/SleeveWithDisc';
import {useIsPreviewPlaying} from '../../components/media/useIsPreviewPlaying';
import type {ReleaseFields} from '../../recognition/release';

const MIN_SLEEVE_SIZE = 110;

/** Shows the sleeve where the camera's picture would be, if there is room. */
export function ResultArt({release}: {release: ReleaseFields}) {
  const [size, setSize] = useState(0);
  const isPlaying = useIsPreviewPlaying(release.releaseId);
  return (
    <View
      style={styles.area}
      onLayout={({nativeEvent: {layout}}) =>
        setSize(Math.min(layout.width * 0.56, layout.height * 0.82))
      }>
      {size >= MIN_SLEEVE_SIZE && (
        <SleeveWithDisc release={release} size={size} isPlaying={isPlaying} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, justifyContent: 'center', overflow: 'hidden'},
});
