import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import type {SleevePalette, SleevePattern} from './placeholderDesign';

interface PatternShapesProps {
  pattern: SleevePattern;
  palette: SleevePalette;
}

/** Draws in a 100×100 view box, leaving the top third for the title. */
export function PatternShapes({
  pattern,
  palette,
}: PatternShapesProps): ReactElement {
  const {shape, background} = palette;
  switch (pattern) {
    case 'sun':
      return (
        <G>
          <Circle cx={68} cy={74} r={38} fill={shape} />
          <Circle cx={68} cy={74} r={11} fill={background} opacity={0.35} />
        </G>
      );
    case 'bars':
      return (
        <Path
          d="M9 46h12v54H9zM27 62h12v38H27zM45 50h12v50H45zM63 67h12v33H63zM81 54h12v46H81z"
          fill={shape}
        />
      );
    case 'arcs':
      return (
        <G fill="none" stroke={shape} strokeWidth={7}>
          {[11, 25, 39, 53].map(radius => (
            <Circle key={radius} cx={50} cy={102} r={radius} />
          ))}
        </G>
      );
    case 'waves':
      return (
        <G fill="none" stroke={shape} strokeWidth={5.5}>
          {[53, 66, 79, 92].map(y => (
            <Path key={y} d={`M-5 ${y}q12.5-12 25 0t25 0 25 0 25 0 25 0`} />
          ))}
        </G>
      );
    case 'peaks':
      return <Path d="M0 100 38 46 56 73 72 56 100 100z" fill={shape} />;
    case 'dots':
      return (
        <G fill={shape}>
          {[22, 50, 78].flatMap(x =>
            [57, 83].map(y => (
              <Circle key={`${x},${y}`} cx={x} cy={y} r={11} />
            )),
          )}
        </G>
      );
    case 'steps':
      return <Path d="M0 100V88h20V77h20V66h20V55h20V44h20v56z" fill={shape} />;
  }
}
