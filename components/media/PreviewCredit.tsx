import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {createStylesHook, radii} from '../../helpers/theme';
import type {ReleaseFields} from '../../recognition/release';
import {useServices} from '../../services/services';
import {selectIsOnline} from '../../store/connectivity';
import {useAppSelector} from '../../store/store';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {useToast} from '../useToast';
import {messages} from './messages';
import {useLoadedMedia} from './useRecordMedia';

/** The credit and store link that Apple requires, or why there is no preview. */
export function PreviewCredit({release}: {release: ReleaseFields}) {
  const styles = useStyles();
  const {formatMessage} = useIntl();
  const {links} = useServices();
  const {runAction} = useToast();
  const isOnline = useAppSelector(selectIsOnline);
  const media = useLoadedMedia(release);
  const isMissing =
    release.releaseId === null || media?.previewStatus === 'notFound';

  if (isMissing || !isOnline) {
    return (
      <AppText variant="caption" color="textMuted" aria-live="polite">
        {formatMessage(
          isMissing ? messages.noPreview : messages.previewOffline,
        )}
      </AppText>
    );
  }
  if (!media?.preview) {
    return null;
  }
  const {trackTitle, appleMusicUrl} = media.preview;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="captionStrong" numberOfLines={1}>
          {trackTitle}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.3}>
          {formatMessage(messages.itunesCredit)}
        </AppText>
      </View>
      <Touchable
        role="link"
        aria-label={formatMessage(messages.listenOnAppleMusic, {
          title: release.title,
        })}
        onPress={() => runAction(() => links.openUrl(appleMusicUrl))}
        style={styles.link}>
        <View style={styles.badge}>
          <Icon name="apple" size={14} isFilled />
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.3}>
            {formatMessage(messages.appleMusic)}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  texts: {flex: 1},
  link: {justifyContent: 'center'},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: radii.cover,
    backgroundColor: theme.surfaceRaised,
  },
}));
