import {useWindowDimensions} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {SLEEVE_PALETTES} from '../../components/cover/placeholderDesign';
import {useTheme} from '../../helpers/theme';

const SPINE_HEIGHTS = [158, 164, 170, 162, 167, 160, 166];
const SPINE_WIDTH = 16;
const SPINE_PITCH = 19;
const FIRST_SPINE_X = 36;
const BOARD_Y = 172;

/** A row of spines on a board, with the last one leaning on the others. */
export function SpinesArt() {
  const theme = useTheme();
  const isShortScreen = useWindowDimensions().height < 700;
  const leaningX = FIRST_SPINE_X + SPINE_HEIGHTS.length * SPINE_PITCH + 33;
  return (
    <Svg width={250} height={isShortScreen ? 96 : 178} viewBox="0 0 250 178">
      {SPINE_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={FIRST_SPINE_X + index * SPINE_PITCH}
          y={BOARD_Y - height}
          width={SPINE_WIDTH}
          height={height}
          rx={2}
          fill={SLEEVE_PALETTES[index].background}
          stroke={theme.border}
          strokeWidth={0.5}
        />
      ))}
      <Rect
        x={leaningX}
        y={BOARD_Y - 168}
        width={SPINE_WIDTH}
        height={168}
        rx={2}
        fill={SLEEVE_PALETTES[SPINE_HEIGHTS.length].background}
        transform={`rotate(-12 ${leaningX} ${BOARD_Y})`}
      />
      <Rect
        y={BOARD_Y}
        width={250}
        height={6}
        rx={2}
        fill={theme.surfaceRaised}
      />
    </Svg>
  );
}
