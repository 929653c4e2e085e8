import { createContext, useContext } from 'react';
import { darkPalette, lightPalette, type Palette } from './palettes';

export interface Theme {
  isDark: boolean;
  colors: Palette;
}

export type ColorName = keyof Palette;

/** The colour of a status. Each has a text colour and a `<tone>Tint` fill. */
export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const darkTheme: Theme = { isDark: true, colors: darkPalette };
export const lightTheme: Theme = { isDark: false, colors: lightPalette };

export const ThemeContext = createContext(darkTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** The colour of a tone in a bar, a stripe or a chart, where it carries no text. */
export const TONE_FILLS = {
  neutral: 'outline',
  success: 'accent',
  warning: 'warningFill',
  danger: 'danger',
} as const satisfies Record<Tone, ColorName>;
