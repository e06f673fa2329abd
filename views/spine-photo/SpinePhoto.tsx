import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {Image, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {GUTTER} from '../../helpers/theme';
import type {RouteProps} from '../../services/routes';
import {useServices} from '../../services/services';
import {messages} from './messages';
import {useZoom, type Size} from './useZoom';

const ZOOM_STEP = 2;

/** Photos are stored lying down. Upright, a spine fills the screen's height. */
function getUprightSize(photo: Size, viewport: Size): Size {
  const scale = Math.min(
    viewport.height / photo.width,
    viewport.width / photo.height,
  );
  return {width: photo.height * scale, height: photo.width * scale};
}

function ZoomablePhoto({uri, photoSize}: {uri: string; photoSize: Size}) {
  const {formatMessage} = useIntl();
  const [viewport, setViewport] = useState<Size>({width: 0, height: 0});
  const size = getUprightSize(photoSize, viewport);
  const {gesture, zoomStyle, zoomBy} = useZoom(size, viewport);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={event => setViewport(event.nativeEvent.layout)}
          style={styles.viewport}>
          <Animated.View style={[styles.photoFrame, zoomStyle]}>
            <Image
              accessible
              aria-label={formatMessage(messages.photo)}
              source={{uri}}
              style={[styles.photo, {width: size.height, height: size.width}]}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          variant="raised"
          icon="zoom-out"
          label={formatMessage(messages.zoomOut)}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.hint}>
          {formatMessage(messages.hint)}
        </AppText>
        <IconButton
          variant="raised"
          icon="zoom-in"
          label={formatMessage(messages.zoomIn)}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </>
  );
}

export function SpinePhoto({relativePath}: RouteProps['SpinePhoto']) {
  const {formatMessage} = useIntl();
  const uri = useServices().fileStore.getUri(relativePath);
  // Undefined while loading, and null for a missing file.
  const [photoSize, setPhotoSize] = useState<Size | null>();
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setPhotoSize({width, height}),
      () => setPhotoSize(null),
    );
  }, [uri]);
  return (
    <Screen header={<Header kind="close" />}>
      {photoSize && <ZoomablePhoto uri={uri} photoSize={photoSize} />}
      {photoSize === null && (
        <EmptyState
          art="picture"
          title={formatMessage(messages.missingTitle)}
          body={formatMessage(messages.missingBody)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  photoFrame: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  photo: {borderRadius: 4, transform: [{rotate: '90deg'}]},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: GUTTER,
  },
  hint: {flex: 1},
});
