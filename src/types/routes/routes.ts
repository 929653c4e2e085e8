import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes, SignedOutRoutes } from './accounts';
import type { AttendanceRoutes } from './attendance';
import type { BillingRoutes } from './billing';
import type { CoreRoutes } from './core';
import type { EvidenceRoutes } from './evidence';
import type { ReportRoutes } from './reports';
import type { ScheduleRoutes } from './schedules';

export type Routes = SignedOutRoutes &
  CoreRoutes &
  AccountRoutes &
  BillingRoutes &
  ScheduleRoutes &
  AttendanceRoutes &
  EvidenceRoutes &
  ReportRoutes;

export type RouteProps<TName extends keyof Routes> = NativeStackScreenProps<
  Routes,
  TName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
