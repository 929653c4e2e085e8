import type { JSX } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Palette } from '../../themes/palettes';

// Every drawing uses a 176 x 176 viewBox and stays inside a centred circle of radius 70.

interface LineProps {
  d: string;
  color: string;
  width?: number;
}

function Line({ d, color, width = 5 }: LineProps): JSX.Element {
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

const TICK_GLYPH = 'M-7 0l5 5 9-10';

function Mark({ x, y, glyph, fill, colors }: MarkProps): JSX.Element {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={19} fill={fill} stroke={colors.surface} strokeWidth={4} />
      <Line d={glyph} color={colors.onAccent} width={3.5} />
    </G>
  );
}

function Sites(colors: Palette): JSX.Element {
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

function Tasks(colors: Palette): JSX.Element {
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

function Review(colors: Palette): JSX.Element {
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

function Announcements(colors: Palette): JSX.Element {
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

function People(colors: Palette): JSX.Element {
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

function Reports(colors: Palette): JSX.Element {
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

function Offline(colors: Palette): JSX.Element {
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

function Failure(colors: Palette): JSX.Element {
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

function Schedule(colors: Palette): JSX.Element {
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

function Search(colors: Palette): JSX.Element {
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

function Camera(colors: Palette): JSX.Element {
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

function Mail(colors: Palette): JSX.Element {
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

export const DRAWINGS = {
  sites: Sites,
  tasks: Tasks,
  review: Review,
  announcements: Announcements,
  people: People,
  reports: Reports,
  offline: Offline,
  error: Failure,
  schedule: Schedule,
  search: Search,
  camera: Camera,
  mail: Mail,
};
