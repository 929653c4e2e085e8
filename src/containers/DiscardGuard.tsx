import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../components/sheets/ConfirmDialog';

export interface DiscardGuardProps {
  isDirty: boolean;
  /** When it turns true, the screen closes without asking. */
  isSaved: boolean;
}

/** Asks before a back button or gesture discards a form's edits. */
export function DiscardGuard({
  isDirty,
  isSaved,
}: DiscardGuardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty && !isSaved, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function discardEdits(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('navigation.discard.title')}
      message={t('navigation.discard.message')}
      confirmLabel={t('navigation.discard.confirm')}
      cancelLabel={t('navigation.discard.cancel')}
      isDestructive
      onConfirm={discardEdits}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
