import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {Image, View} from 'react-native';
import {createStylesHook} from '../helpers/theme';
import {defineScopedMessages} from '../i18n/messages';
import {useServices} from '../services/services';
import {AppText} from './AppText';

const messages = defineScopedMessages('spineImage', {
  photo: 'Photo of the spine',
  missing: 'Photo not available',
});

/** That of the shortest photo. It applies until the file's size is known. */
const DEFAULT_ASPECT_RATIO = 12;

/** A spine photo as a horizontal strip that fills the parent's width. */
export function SpineImage({relativePath}: {relativePath: string}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const uri = useServices().fileStore.getUri(relativePath);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  // Photos are not backed up, so a restored database can name missing files.
  const [missingUri, setMissingUri] = useState<string | null>(null);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setMissingUri(uri),
    );
  }, [uri]);

  if (missingUri === uri) {
    return (
      <View style={[styles.strip, styles.missing]}>
        <AppText variant="caption" color="textMuted">
          {formatMessage(messages.missing)}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.strip}>
      <Image
        accessible
        aria-label={formatMessage(messages.photo)}
        source={{uri}}
        style={[styles.image, {aspectRatio}]}
      />
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  strip: {
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: theme.surfaceRaised,
  },
  missing: {paddingHorizontal: 12, paddingVertical: 6},
  image: {width: '100%'},
}));
