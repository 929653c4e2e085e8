import { useMemo, type JSX } from 'react';
import { useStoreSelector } from '../hooks/store';
import { selectCurrentMember } from '../redux/selectors/identity';
import { selectIsDeactivated } from '../redux/selectors/sync';
import { DeactivatedScreen } from '../screens/sync/DeactivatedScreen';
import type { Role } from '../types/rows';
import { hasRole } from '../utils/roles';
import type { PendingLink } from './deep-links';
import { ACCOUNTS_FEATURE } from './routes/accounts';
import { ATTENDANCE_FEATURE } from './routes/attendance';
import { BILLING_FEATURE } from './routes/billing';
import { CORE_FEATURE } from './routes/core';
import type { ScreenDefinitions } from './routes/definition';
import { EVIDENCE_FEATURE } from './routes/evidence';
import { REPORTS_FEATURE } from './routes/reports';
import { SCHEDULES_FEATURE } from './routes/schedules';
import { ScreenStack } from './ScreenStack';

const FEATURES = [
  CORE_FEATURE,
  ACCOUNTS_FEATURE,
  BILLING_FEATURE,
  SCHEDULES_FEATURE,
  ATTENDANCE_FEATURE,
  EVIDENCE_FEATURE,
  REPORTS_FEATURE,
];

function listScreens(role: Role): ScreenDefinitions {
  const entries = FEATURES.flatMap(feature => Object.entries(feature.screens));
  return Object.fromEntries(
    entries.filter(([, screen]) =>
      hasRole({ role }, screen.minimumRole ?? 'staff'),
    ),
  );
}

export function MemberStack(pendingLink: PendingLink): JSX.Element {
  const role = useStoreSelector(state => selectCurrentMember(state).role);
  const isDeactivated = useStoreSelector(selectIsDeactivated);
  const screens = useMemo(() => listScreens(role), [role]);

  if (isDeactivated) {
    return <DeactivatedScreen />;
  }
  return (
    <ScreenStack screens={screens} {...pendingLink}>
      {FEATURES.map(
        ({ Background }, index) => Background && <Background key={index} />,
      )}
    </ScreenStack>
  );
}
