import type { TableRow } from '../rows';

export type AttendanceRoutes = {
  /** For links, and for the roles without a Check-in tab. */
  SiteCheckIn: undefined;
  SiteEditor: { siteId?: string };
  SiteDetail: { siteId: string };
  MyHours: undefined;
  MemberHours: { memberId: string };
  UnconfirmedHours: undefined;
  CheckInDetail: { checkInId: string };
  /** Corrects `checkIn`, or adds a manual entry. `date` is `YYYY-MM-DD`. */
  HoursEditor: {
    checkIn?: TableRow<'checkIns'>;
    memberId?: string;
    date?: string;
  };
};
