import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { PermissionPrimer } from '../../components/sheets/PermissionPrimer';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { usePermission } from '../../hooks/usePermission';
import { notificationPrimerSeen } from '../../redux/reducers/notices';

/** Explains the permission on the first visit to the feed, and afterwards only offers it. */
export function NotificationPrompt(): JSX.Element | null {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const hasSeenPrimer = useStoreSelector(
    state => state.notices.hasSeenNotificationPrimer,
  );
  const { status, request, openSettings } = usePermission('notifications');
  const permissionRequest = useAction(request);

  if (status === undefined || status === 'granted') {
    return null;
  }
  const isBlocked = status === 'blocked';
  const closePrimer = () => dispatch(notificationPrimerSeen());

  return (
    <>
      <Notice
        tone="neutral"
        icon={BellOff}
        message={t('announcements.permission.off')}
        actionLabel={t(
          isBlocked
            ? 'announcements.permission.openSettings'
            : 'announcements.permission.turnOn',
        )}
        onPress={isBlocked ? openSettings : () => permissionRequest.run()}
      />
      <PermissionPrimer
        isVisible={isFocused && !isBlocked && !hasSeenPrimer}
        icon={Bell}
        title={t('announcements.permission.title')}
        message={t('announcements.permission.message')}
        onContinue={() => {
          closePrimer();
          void permissionRequest.run();
        }}
        onClose={closePrimer}
      />
    </>
  );
}
