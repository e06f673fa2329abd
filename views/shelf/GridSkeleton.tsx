import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {GUTTER, radii} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {GRID_GAP, useGridLayout} from './useGridLayout';

const ROW_COUNT = 3;

export function GridSkeleton() {
  const {formatMessage} = useIntl();
  const {columnCount, coverSize} = useGridLayout();
  return (
    <View
      role="progressbar"
      aria-label={formatMessage(commonMessages.loading)}
      style={styles.grid}>
      <Skeleton style={styles.search} />
      {Array.from({length: ROW_COUNT * columnCount}, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton style={{width: Math.floor(coverSize), height: coverSize}} />
          <Skeleton style={styles.title} />
          <Skeleton style={styles.artist} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GRID_GAP,
    paddingHorizontal: GUTTER,
    overflow: 'hidden',
  },
  search: {
    width: '100%',
    height: 46,
    marginBottom: 32,
    borderRadius: radii.input,
  },
  tile: {gap: 8},
  title: {width: '70%', height: 12},
  artist: {width: '45%', height: 12},
});
