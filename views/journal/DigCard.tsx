import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Cover} from '../../components/cover/Cover';
import {DigStats} from '../../components/DigStats';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {
  COVER_STRIP_LENGTH,
  type OpenJournalEntry,
} from '../../database/journal';
import type {DigItem} from '../../database/schema/digs';
import {GUTTER} from '../../helpers/theme';
import {formatDigDateAndDuration, formatDigName} from '../dig-detail/digText';
import {ListenLaterList} from '../dig-detail/ListenLaterList';

const COVER_GAP = 6;

function CoverStrip({items}: {items: DigItem[]}) {
  // The list and the card each have a gutter on both sides.
  const stripWidth = useWindowDimensions().width - 4 * GUTTER;
  const size = Math.floor(
    (stripWidth + COVER_GAP) / COVER_STRIP_LENGTH - COVER_GAP,
  );
  return (
    <View style={styles.strip}>
      {items.map(item => (
        <Cover key={item.id} release={item} size={size} />
      ))}
    </View>
  );
}

interface DigCardProps {
  entry: OpenJournalEntry;
  onOpen: () => void;
}

export function DigCard({entry, onOpen}: DigCardProps) {
  const intl = useIntl();
  const {dig, summary, coverItems, listenLaterItems} = entry;
  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} style={styles.overview}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText variant="overline" color="textMuted">
              {formatDigDateAndDuration(intl, dig)}
            </AppText>
            <AppText variant="headline" numberOfLines={2}>
              {formatDigName(intl, dig)}
            </AppText>
          </View>
          <Icon name="right" size={14} color="textMuted" />
        </View>
        <DigStats summary={summary} />
        {coverItems.length > 0 && <CoverStrip items={coverItems} />}
      </Touchable>
      <ListenLaterList items={listenLaterItems} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, marginBottom: 12},
  overview: {gap: 12},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  titles: {flex: 1, gap: 2},
  strip: {flexDirection: 'row', gap: COVER_GAP},
});
