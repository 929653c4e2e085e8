import common from './es/common.json';
import sync from './es/sync.json';
import tasks from './es/tasks.json';
import taskEditor from './es/taskEditor.json';
import sites from './es/sites.json';
import auth from './es/auth.json';
import people from './es/people.json';
import settings from './es/settings.json';
import subscription from './es/subscription.json';
import announcements from './es/announcements.json';
import checkIn from './es/checkIn.json';
import attendance from './es/attendance.json';
import shifts from './es/shifts.json';
import review from './es/review.json';
import reports from './es/reports.json';
import navigation from './es/navigation.json';
import coreErrors from './es/errors/core.json';
import accountsErrors from './es/errors/accounts.json';
import billingErrors from './es/errors/billing.json';
import scheduleErrors from './es/errors/schedule.json';
import attendanceErrors from './es/errors/attendance.json';
import evidenceErrors from './es/errors/evidence.json';
import reportsErrors from './es/errors/reports.json';

export default {
  errors: {
    ...coreErrors,
    ...accountsErrors,
    ...billingErrors,
    ...scheduleErrors,
    ...attendanceErrors,
    ...evidenceErrors,
    ...reportsErrors,
  },
  common,
  sync,
  tasks,
  taskEditor,
  sites,
  auth,
  people,
  settings,
  subscription,
  announcements,
  checkIn,
  attendance,
  shifts,
  review,
  reports,
  navigation,
};
