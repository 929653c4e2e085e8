import type { JSX } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { Palette } from '../../themes/palettes';

// Every drawing uses a 176 x 176 viewBox and stays inside a centred circle of radius 70.

interface LineProps {
  d: string;
  color: string;
  width?: number;
}

export function Line({ d, color, width = 5 }: LineProps): JSX.Element {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface MarkProps {
  x: number;
  y: number;
  /** A path relative to the mark's centre. */
  glyph: string;
  fill: string;
  colors: Palette;
}

export const TICK_GLYPH = 'M-7 0l5 5 9-10';

export function Mark({ x, y, glyph, fill, colors }: MarkProps): JSX.Element {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={19} fill={fill} stroke={colors.surface} strokeWidth={4} />
      <Line d={glyph} color={colors.onAccent} width={3.5} />
    </G>
  );
}
