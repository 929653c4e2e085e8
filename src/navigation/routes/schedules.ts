import { CheckOutReminder } from '../../screens/shifts/CheckOutReminder';
import { ShiftEditorScreen } from '../../screens/shifts/ShiftEditorScreen';
import { TaskEditorScreen } from '../../screens/task-editor/TaskEditorScreen';
import { TaskSeriesListScreen } from '../../screens/task-editor/TaskSeriesListScreen';
import type { Feature } from './definition';

export const SCHEDULES_FEATURE: Feature = {
  screens: {
    TaskEditor: { component: TaskEditorScreen, minimumRole: 'manager' },
    TaskSeriesList: {
      component: TaskSeriesListScreen,
      path: 'sites/:siteId/repeating-tasks',
      minimumRole: 'manager',
    },
    ShiftEditor: { component: ShiftEditorScreen, minimumRole: 'manager' },
  },
  Background: CheckOutReminder,
};
