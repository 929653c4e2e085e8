import type { Feature } from './definition';

export const EVIDENCE_FEATURE: Feature = { screens: {} };
