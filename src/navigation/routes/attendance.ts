import type { Feature } from './definition';

export const ATTENDANCE_FEATURE: Feature = { screens: {} };
