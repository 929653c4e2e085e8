import { useIsFocused } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { PermissionPrimer } from '../../components/sheets/PermissionPrimer';
import { useAction } from '../../hooks/useAction';
import type { LivePosition } from '../../hooks/useLivePosition';
import { usePermission } from '../../hooks/usePermission';

export interface LocationPromptsProps {
  position: LivePosition;
  /** False while another sheet is open, since iOS presents one at a time. */
  canShowPrimer: boolean;
  /** A tap has just been saved without a location. */
  isPromptVisible: boolean;
  onClosePrompt: () => void;
}

/** Asks for the location permission. None of these prompts blocks a check-in. */
export function LocationPrompts({
  position,
  canShowPrimer,
  isPromptVisible,
  onClosePrompt,
}: LocationPromptsProps): JSX.Element {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const permission = usePermission('location');
  const [isPrimerClosed, setIsPrimerClosed] = useState(false);
  const isRequestable = permission.status === 'requestable';
  const actionLabel = t(
    isRequestable
      ? 'checkIn.permission.allow'
      : 'checkIn.permission.openSettings',
  );

  const enableLocation = useAction(async () => {
    setIsPrimerClosed(true);
    onClosePrompt();
    if (isRequestable) {
      await permission.request();
      await position.requestFix();
    } else {
      permission.openSettings();
    }
  });

  return (
    <>
      {position.isDenied && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          message={t('checkIn.permission.off')}
          actionLabel={actionLabel}
          onPress={enableLocation.run}
        />
      )}
      <PermissionPrimer
        isVisible={
          isRequestable && isFocused && canShowPrimer && !isPrimerClosed
        }
        icon={MapPin}
        title={t('checkIn.permission.primerTitle')}
        message={t('checkIn.permission.primerMessage')}
        onContinue={enableLocation.run}
        onClose={() => setIsPrimerClosed(true)}
      />
      <ConfirmDialog
        isVisible={isPromptVisible}
        title={t('checkIn.permission.promptTitle')}
        message={t('checkIn.permission.promptMessage')}
        confirmLabel={actionLabel}
        cancelLabel={t('common.notNow')}
        onConfirm={enableLocation.run}
        onCancel={onClosePrompt}
      />
    </>
  );
}
