import {useWindowDimensions} from 'react-native';
import {GUTTER} from '../../helpers/theme';

export const GRID_GAP = 12;

const MIN_COLUMN_COUNT = 2;
const MIN_COVER_SIZE = 160;

export function useGridLayout() {
  const rowWidth = useWindowDimensions().width - 2 * GUTTER + GRID_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(rowWidth / (MIN_COVER_SIZE + GRID_GAP)),
  );
  return {columnCount, coverSize: rowWidth / columnCount - GRID_GAP};
}
