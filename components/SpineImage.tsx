import {useState} from 'react';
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

/** A spine photo as a horizontal strip that fills the parent's width. */
export function SpineImage({relativePath}: {relativePath: string}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const uri = useServices().fileStore.getUri(relativePath);
  // Photos are not backed up, so a restored database can name missing files.
  const [missingUri, setMissingUri] = useState<string | null>(null);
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
        resizeMode="contain"
        onError={() => setMissingUri(uri)}
        style={styles.image}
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
  image: {width: '100%', height: 30},
}));
