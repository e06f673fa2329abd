import {StyleSheet} from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Polygon,
  Rect,
  Stop,
} from 'react-native-svg';
import {mapFramePointToView} from '../../components/camera/frameToView';
import type {DigMode, SleeveOutline} from '../../dig/types';
import {useTheme, type ColorName} from '../../helpers/theme';
import type {Size} from '../../recognition/frame';

const BRACKET_LENGTH = 28;
const BRACKET_RADIUS = 12;

interface ViewfinderProps {
  mode: DigMode;
  outline: SleeveOutline | null;
  color: ColorName;
  viewSize: Size;
}

/** Four rounded corner brackets around a box centred in the view. */
function getBracketsPath(box: Size, view: Size): string {
  const straight = BRACKET_LENGTH - BRACKET_RADIUS;
  return [-1, 1]
    .flatMap(xSign =>
      [-1, 1].map(ySign => {
        const x = (view.width + xSign * box.width) / 2;
        const y = (view.height + ySign * box.height) / 2;
        const curve = `q0 ${ySign * BRACKET_RADIUS} ${-xSign * BRACKET_RADIUS} ${ySign * BRACKET_RADIUS}`;
        return `M${x} ${y - ySign * BRACKET_LENGTH}v${ySign * straight}${curve}h${-xSign * straight}`;
      }),
    )
    .join('');
}

/** Outlines the sleeve in view, or shows where to hold one. */
export function Viewfinder({mode, outline, color, viewSize}: ViewfinderProps) {
  const theme = useTheme();
  const side = Math.min(viewSize.width * 0.84, viewSize.height * 0.58);
  const stroke = {
    fill: 'none',
    stroke: theme[color],
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  function renderGuide() {
    if (outline !== null) {
      const points = outline.corners
        .map(corner => mapFramePointToView(corner, outline.frameSize, viewSize))
        .map(({x, y}) => `${x},${y}`);
      return <Polygon points={points.join(' ')} {...stroke} />;
    }
    if (mode === 'label') {
      return <Circle cx="50%" cy="50%" r={side / 2} {...stroke} />;
    }
    const box = {width: side, height: mode === 'barcode' ? side * 0.64 : side};
    return <Path d={getBracketsPath(box, viewSize)} {...stroke} />;
  }

  return (
    <Svg
      aria-hidden
      width={viewSize.width}
      height={viewSize.height}
      style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="shade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={theme.background} stopOpacity={0.9} />
          <Stop offset="0.16" stopColor={theme.background} stopOpacity={0.65} />
          <Stop offset="0.26" stopColor={theme.background} stopOpacity={0} />
          <Stop offset="0.8" stopColor={theme.background} stopOpacity={0} />
          <Stop offset="1" stopColor={theme.background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#shade)" />
      {renderGuide()}
    </Svg>
  );
}
