import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import type { Permission } from '../../hooks/usePermission';

export interface LocationNoticeProps {
  permission: Permission;
}

/** Explains the location permission in place, since its absence never blocks Submit. */
export function LocationNotice({
  permission,
}: LocationNoticeProps): JSX.Element | null {
  const { t } = useTranslation();
  if (permission.status === undefined || permission.status === 'granted') {
    return null;
  }
  const isBlocked = permission.status === 'blocked';
  return (
    <Notice
      tone="neutral"
      icon={MapPinOff}
      message={t('tasks.proof.locationOff')}
      actionLabel={t(
        isBlocked ? 'tasks.proof.openSettings' : 'tasks.proof.allowLocation',
      )}
      onPress={isBlocked ? permission.openSettings : permission.request}
    />
  );
}
