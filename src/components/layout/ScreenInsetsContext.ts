import { createContext } from 'react';
import { sizes, spacing } from '../../themes/tokens';

export interface ScreenInsets {
  /** The horizontal padding that the enclosing Screen has applied. */
  gutter: number;
  /** The padding that scrolling content needs after its last item. */
  scrollEndPadding: number;
}

export const TAB_BAR_CLEARANCE = sizes.discOverhang + spacing.lg;

export const ScreenInsetsContext = createContext<ScreenInsets>({
  gutter: 0,
  scrollEndPadding: TAB_BAR_CLEARANCE,
});
