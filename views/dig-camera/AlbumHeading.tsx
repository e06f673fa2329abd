import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Cover} from '../../components/cover/Cover';
import {PreviewButton} from '../../components/media/PreviewButton';
import type {VinylRecord} from '../../database/schema/records';
import {joinDetails} from '../../helpers/format';
import type {Album} from '../../identification/types';
import {messages} from './messages';

interface AlbumHeadingProps {
  album: Album;
  ownedCopies: VinylRecord[];
}

export function AlbumHeading({
  album: {release, isPressingConfirmed},
  ownedCopies,
}: AlbumHeadingProps) {
  const {formatMessage} = useIntl();
  const describeCopy = (copy: VinylRecord) =>
    (copy.isPressingConfirmed &&
      joinDetails(copy.catalogNo, copy.year, copy.country)) ||
    formatMessage(messages.uncheckedCopy);
  const detailLines = [
    isPressingConfirmed &&
      joinDetails(release.catalogNo, release.year, release.country),
    ...ownedCopies.map(copy =>
      formatMessage(messages.yourCopy, {details: describeCopy(copy)}),
    ),
  ].filter(Boolean);

  return (
    <View style={styles.heading}>
      <Cover release={release} size={64} />
      <View style={styles.texts}>
        <AppText
          variant="heading"
          maxFontSizeMultiplier={1.3}
          numberOfLines={3}>
          {release.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {joinDetails(
            release.artist,
            detailLines.length === 0 ? release.year : null,
          )}
        </AppText>
        {detailLines.map((line, index) => (
          <AppText
            key={index}
            variant="mono"
            maxFontSizeMultiplier={1.5}
            color="textMuted">
            {line}
          </AppText>
        ))}
      </View>
      <PreviewButton release={release} variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
