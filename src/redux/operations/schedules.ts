import type { OperationDefinitions } from './definition';

export const SCHEDULE_OPERATIONS = {} satisfies OperationDefinitions;
