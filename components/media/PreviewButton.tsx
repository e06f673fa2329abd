import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../helpers/theme';
import type {ReleaseFields} from '../../recognition/release';
import {selectIsOnline} from '../../store/connectivity';
import {useAppSelector} from '../../store/store';
import {Touchable} from '../Touchable';
import {messages} from './messages';
import {usePreviewPlayback} from './usePreviewPlayback';
import {useLoadedMedia} from './useRecordMedia';

const VARIANTS = {
  primary: {size: 56, fill: 'accent', glyph: 'onAccent'},
  secondary: {size: 44, fill: 'surfaceRaised', glyph: 'text'},
} as const;

const LABELS = {
  idle: messages.playPreview,
  loading: messages.loadingPreview,
  playing: messages.pausePreview,
  paused: messages.playPreview,
};

// In a 48 by 48 view box.
const RING = {cx: 24, cy: 24, r: 22.5, strokeWidth: 3, fill: 'none'};
const RING_LENGTH = 2 * Math.PI * RING.r;
const PLAY_PATH = 'M20.5 17.5v13L31 24z';
const PAUSE_PATH = 'M19 18h2v12h-2zM27 18h2v12h-2z';

interface PreviewButtonProps {
  release: ReleaseFields;
  variant?: keyof typeof VARIANTS;
}

/** Requests nothing until it is pressed. Place `PreviewCredit` beside it. */
export function PreviewButton({
  release,
  variant = 'primary',
}: PreviewButtonProps) {
  const theme = useTheme();
  const {formatMessage} = useIntl();
  const isOnline = useAppSelector(selectIsOnline);
  const media = useLoadedMedia(release);
  const {phase, progress, togglePlayback} = usePreviewPlayback(
    release.releaseId,
  );
  const isMissing =
    release.releaseId === null || media?.previewStatus === 'notFound';
  const isDisabled = isMissing || !isOnline;
  const {size} = VARIANTS[variant];
  const {fill, glyph} = VARIANTS[isDisabled ? 'secondary' : variant];
  const hasRing = phase === 'playing' || phase === 'paused';
  const onlineLabel = isOnline ? LABELS[phase] : messages.previewOffline;

  return (
    <Touchable
      aria-label={formatMessage(isMissing ? messages.noPreview : onlineLabel, {
        title: release.title,
      })}
      disabled={isDisabled}
      onPress={togglePlayback}
      style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={hasRing ? 19 : 24} fill={theme[fill]} />
        {hasRing && (
          <>
            <Circle {...RING} stroke={theme.border} />
            <Circle
              {...RING}
              testID="preview-progress"
              stroke={theme.accent}
              strokeLinecap="round"
              strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
              transform="rotate(-90 24 24)"
            />
          </>
        )}
        {phase !== 'loading' && (
          <Path
            d={phase === 'playing' ? PAUSE_PATH : PLAY_PATH}
            fill={theme[glyph]}
            stroke={theme[glyph]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {phase === 'loading' && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.spinner]}>
          <ActivityIndicator color={theme[glyph]} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spinner: {alignItems: 'center', justifyContent: 'center'},
});
