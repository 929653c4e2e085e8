import type { Operation, OperationKind } from '../../types/queue';
import { ANNOUNCEMENT_OPERATIONS } from './announcements';
import { ATTENDANCE_OPERATIONS } from './attendance';
import type { OperationDefinition, OperationDefinitions } from './definition';
import { SCHEDULE_OPERATIONS } from './schedules';
import { SITE_OPERATIONS } from './sites';
import { SUBMISSION_OPERATIONS } from './submissions';
import { TASK_OPERATIONS } from './tasks';

const DEFINITIONS: Required<OperationDefinitions> = {
  ...SITE_OPERATIONS,
  ...TASK_OPERATIONS,
  ...SUBMISSION_OPERATIONS,
  ...SCHEDULE_OPERATIONS,
  ...ATTENDANCE_OPERATIONS,
  ...ANNOUNCEMENT_OPERATIONS,
};

export function getOperationDefinition(
  operation: Operation,
): OperationDefinition<OperationKind> {
  const kind = `${operation.entity}.${operation.op}` as OperationKind;
  return DEFINITIONS[kind] as OperationDefinition<OperationKind>;
}
