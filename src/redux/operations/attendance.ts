import type { OperationDefinitions } from './definition';

export const ATTENDANCE_OPERATIONS = {} satisfies OperationDefinitions;
