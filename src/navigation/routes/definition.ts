import type { ComponentType } from 'react';
import type { RouteProps, Routes } from '../../types/routes/routes';
import type { Role } from '../../types/rows';

export interface ScreenDefinition<TName extends keyof Routes> {
  component: ComponentType<RouteProps<TName>>;
  /** The deep link after `siteattest://`. Query parameters become route params too. */
  path?: string;
  /** The screen closes when the member's role drops below this. */
  minimumRole?: Role;
}

export type ScreenDefinitions = {
  [TName in keyof Routes]?: ScreenDefinition<TName>;
};

/** What one domain adds to the signed-in app. */
export interface Feature {
  screens: ScreenDefinitions;
  /** Mounted beside the stack for as long as the member is signed in. */
  Background?: ComponentType;
}
