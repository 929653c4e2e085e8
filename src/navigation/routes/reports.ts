import type { Feature } from './definition';

export const REPORTS_FEATURE: Feature = { screens: {} };
