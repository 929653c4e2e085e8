import type { Feature } from './definition';

export const BILLING_FEATURE: Feature = { screens: {} };
