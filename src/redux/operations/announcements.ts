import type { OperationDefinitions } from './definition';

export const ANNOUNCEMENT_OPERATIONS = {} satisfies OperationDefinitions;
