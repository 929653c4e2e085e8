import { CheckInDetailScreen } from '../../screens/attendance/CheckInDetailScreen';
import { HoursEditorScreen } from '../../screens/attendance/HoursEditorScreen';
import { MemberHoursScreen } from '../../screens/attendance/MemberHoursScreen';
import { ShiftAlertNotifier } from '../../screens/attendance/ShiftAlertNotifier';
import { UnconfirmedHoursScreen } from '../../screens/attendance/UnconfirmedHoursScreen';
import { SiteCheckInScreen } from '../../screens/check-in/SiteCheckInScreen';
import { SiteDetailScreen } from '../../screens/sites/SiteDetailScreen';
import { SiteEditorScreen } from '../../screens/sites/SiteEditorScreen';
import type { Feature } from './definition';

export const ATTENDANCE_FEATURE: Feature = {
  screens: {
    SiteCheckIn: { component: SiteCheckInScreen, path: 'check-in' },
    SiteEditor: { component: SiteEditorScreen, minimumRole: 'manager' },
    SiteDetail: {
      component: SiteDetailScreen,
      path: 'sites/:siteId',
      minimumRole: 'supervisor',
    },
    MyHours: { component: MemberHoursScreen },
    MemberHours: { component: MemberHoursScreen, minimumRole: 'manager' },
    UnconfirmedHours: {
      component: UnconfirmedHoursScreen,
      minimumRole: 'manager',
    },
    CheckInDetail: { component: CheckInDetailScreen },
    HoursEditor: { component: HoursEditorScreen, minimumRole: 'manager' },
  },
  Background: ShiftAlertNotifier,
};
