import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { Feature, ScreenDefinitions } from './definition';

/** The first entry is the initial screen. */
export const SIGNED_OUT_SCREENS: ScreenDefinitions = {
  SignIn: { component: SignInScreen },
};

export const ACCOUNTS_FEATURE: Feature = { screens: {} };
