import type { JSX } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { Palette } from '../../themes/palettes';
import { Line, Mark, TICK_GLYPH } from './drawing-primitives';

export function SitesDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Rect x={94} y={88} width={32} height={42} rx={4} fill={colors.artBack} />
      <Rect
        x={50}
        y={62}
        width={44}
        height={68}
        rx={4}
        fill={colors.artFront}
      />
      <Line
        d="M61 74h5v5h-5zM77 90h5v5h-5zM61 106h5v5h-5zM77 106h5v5h-5z"
        color={colors.artDetail}
      />
      <Line d="M77 74h5v5h-5zM61 90h5v5h-5z" color={colors.accent} />
      <Path
        d="M116 80c-9-10-16-18-16-27a16 16 0 0 1 32 0c0 9-7 17-16 27z"
        fill={colors.accent}
      />
      <Circle cx={116} cy={53} r={6} fill={colors.background} />
    </>
  );
}

export function TasksDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Rect
        x={56}
        y={48}
        width={64}
        height={84}
        rx={7}
        fill={colors.artFront}
      />
      <Rect x={74} y={41} width={28} height={14} rx={5} fill={colors.artBack} />
      <Line d="M66 73l4 4 7-8M66 93l4 4 7-8" color={colors.accent} width={4} />
      <Line
        d="M86 73h23M86 93h23M86 113h12M68 113h6"
        color={colors.artDetail}
      />
      <Mark
        x={120}
        y={120}
        glyph={TICK_GLYPH}
        fill={colors.accent}
        colors={colors}
      />
    </>
  );
}

export function ReviewDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Rect
        x={48}
        y={52}
        width={72}
        height={58}
        rx={7}
        fill={colors.artBack}
        transform="rotate(-10 84 81)"
      />
      <Rect
        x={52}
        y={62}
        width={76}
        height={60}
        rx={7}
        fill={colors.artFront}
      />
      <Path d="M60 113l18-24 12 15 8-9 16 18z" fill={colors.artDetail} />
      <Circle cx={110} cy={78} r={6} fill={colors.artDetail} />
      <Mark
        x={122}
        y={118}
        glyph={TICK_GLYPH}
        fill={colors.accent}
        colors={colors}
      />
    </>
  );
}

export function AnnouncementsDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Rect
        x={60}
        y={96}
        width={15}
        height={34}
        rx={6}
        fill={colors.artBack}
        transform="rotate(-10 67 100)"
      />
      <Rect
        x={42}
        y={72}
        width={32}
        height={32}
        rx={10}
        fill={colors.artBack}
      />
      <Path
        d="M66 72c16 0 28-7 40-18v68c-12-11-24-18-40-18z"
        fill={colors.artFront}
      />
      <Line d="M107 54v68" color={colors.accent} width={8} />
      <Line d="M122 70l10-7M124 88h13M122 106l10 7" color={colors.accent} />
    </>
  );
}

export function PeopleDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Circle cx={108} cy={70} r={13} fill={colors.artBack} />
      <Path d="M86 116v-6a22 22 0 0 1 44 0v6z" fill={colors.artBack} />
      <Circle cx={76} cy={68} r={17} fill={colors.artFront} />
      <Path
        d="M47 122v-3a29 29 0 0 1 58 0v3a4 4 0 0 1-4 4H51a4 4 0 0 1-4-4z"
        fill={colors.artFront}
      />
      <Mark
        x={120}
        y={119}
        glyph="M-7 0H7M0-7V7"
        fill={colors.accent}
        colors={colors}
      />
    </>
  );
}

export function ReportsDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Rect
        x={52}
        y={100}
        width={20}
        height={28}
        rx={4}
        fill={colors.artBack}
      />
      <Rect
        x={78}
        y={84}
        width={20}
        height={44}
        rx={4}
        fill={colors.artFront}
      />
      <Rect x={104} y={68} width={20} height={60} rx={4} fill={colors.accent} />
      <Line
        d="M54 82l18-16 12 5 22-21M95 49h12v12"
        color={colors.artFront}
        width={4}
      />
    </>
  );
}

export function ScheduleDrawing(colors: Palette): JSX.Element {
  return (
    <>
      <Rect
        x={49}
        y={54}
        width={78}
        height={72}
        rx={7}
        fill={colors.artFront}
      />
      <Path
        d="M49 74V61a7 7 0 0 1 7-7h64a7 7 0 0 1 7 7v13z"
        fill={colors.artBack}
      />
      <Line d="M68 48v12M108 48v12M84 86h5v5h-5z" color={colors.accent} />
      <Line
        d="M63 86h5v5h-5zM105 86h5v5h-5zM63 106h5v5h-5zM84 106h5v5h-5z"
        color={colors.artDetail}
      />
      <Mark
        x={121}
        y={120}
        glyph="M0-8V0l6 4"
        fill={colors.accent}
        colors={colors}
      />
    </>
  );
}
