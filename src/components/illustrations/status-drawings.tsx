import type { JSX } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { Palette } from '../../themes/palettes';
import { Line, Mark, TICK_GLYPH } from './drawing-primitives';

export function OfflineDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Path
        d="M64 114a21 21 0 0 1-3-42 28 28 0 0 1 53-2 22 22 0 0 1-2 44z"
        fill={colors.artFront}
      />
      <Line d="M56 52l68 72" color={colors.surface} width={15} />
      <Line d="M56 52l68 72" color={colors.warningFill} width={6} />
    </>
  );
}

export function FailureDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Rect
        x={46}
        y={54}
        width={82}
        height={66}
        rx={7}
        fill={colors.artFront}
      />
      <Line
        d="M57 66h.1M67 66h.1M77 66h.1M58 86h50M58 102h28"
        color={colors.artDetail}
      />
      <Mark
        x={120}
        y={117}
        glyph="M0-8V2M0 8v.1"
        fill={colors.warningFill}
        colors={colors}
      />
    </>
  );
}

export function SearchDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Rect
        x={52}
        y={46}
        width={60}
        height={78}
        rx={7}
        fill={colors.artFront}
      />
      <Line d="M64 62h36M64 77h22M64 92h10" color={colors.artDetail} />
      <Circle
        cx={104}
        cy={102}
        r={19}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={6}
      />
      <Line d="M119 117l11 11" color={colors.accent} width={8} />
    </>
  );
}

export function CameraDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Rect x={70} y={52} width={36} height={22} rx={7} fill={colors.artBack} />
      <Rect
        x={44}
        y={63}
        width={88}
        height={60}
        rx={10}
        fill={colors.artFront}
      />
      <Circle
        cx={88}
        cy={93}
        r={17}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={6}
      />
      <Circle cx={119} cy={75} r={4} fill={colors.artDetail} />
    </>
  );
}

export function MailDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Rect
        x={46}
        y={62}
        width={84}
        height={58}
        rx={7}
        fill={colors.artFront}
      />
      <Line d="M56 73l32 23 32-23" color={colors.artDetail} />
      <Mark
        x={124}
        y={64}
        glyph={TICK_GLYPH}
        fill={colors.accent}
        colors={colors}
      />
    </>
  );
}
