import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SectionTitle} from '../../components/SectionTitle';
import {GUTTER} from '../../helpers/theme';
import type {ReviewItem, ReviewSection} from '../../sweep/reviewItems';
import {CaptureCard} from './CaptureCard';
import {messages} from './messages';

const SECTION_ORDER: ReviewSection[] = [
  'unsure',
  'matched',
  'onShelf',
  'skipped',
];

/** A section's title, or an item. */
type Row = ReviewSection | ReviewItem;

function createRows(items: ReviewItem[]): Row[] {
  return SECTION_ORDER.flatMap(section => {
    const sectionItems = items.filter(item => item.section === section);
    return sectionItems.length > 0 ? [section, ...sectionItems] : [];
  });
}

export function ReviewList({items}: {items: ReviewItem[]}) {
  const {formatMessage} = useIntl();
  const rows = useMemo(() => createRows(items), [items]);
  return (
    <FlashList
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? row : row.capture.id)}
      getItemType={row => (typeof row === 'string' ? 'title' : row.section)}
      renderItem={({item: row}) =>
        typeof row === 'string' ? (
          <View style={styles.title}>
            <SectionTitle>{formatMessage(messages[row])}</SectionTitle>
          </View>
        ) : (
          <CaptureCard item={row} />
        )
      }
      // A resolved item moves to another section, and the list must not follow it.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingBottom: 8},
  title: {paddingBottom: 8},
});
