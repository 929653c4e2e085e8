import type { Feature } from './definition';

export const SCHEDULES_FEATURE: Feature = { screens: {} };
