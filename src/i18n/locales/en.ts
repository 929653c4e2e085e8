import common from './en/common.json';
import sync from './en/sync.json';
import tasks from './en/tasks.json';
import taskEditor from './en/taskEditor.json';
import sites from './en/sites.json';
import auth from './en/auth.json';
import people from './en/people.json';
import settings from './en/settings.json';
import subscription from './en/subscription.json';
import announcements from './en/announcements.json';
import checkIn from './en/checkIn.json';
import attendance from './en/attendance.json';
import shifts from './en/shifts.json';
import review from './en/review.json';
import reports from './en/reports.json';
import navigation from './en/navigation.json';
import coreErrors from './en/errors/core.json';
import accountsErrors from './en/errors/accounts.json';
import billingErrors from './en/errors/billing.json';
import scheduleErrors from './en/errors/schedule.json';
import attendanceErrors from './en/errors/attendance.json';
import evidenceErrors from './en/errors/evidence.json';
import reportsErrors from './en/errors/reports.json';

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
