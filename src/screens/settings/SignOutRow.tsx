import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/lists/ListRow';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { selectUnsentWorkCount } from '../../redux/selectors/people';

export function SignOutRow(): JSX.Element {
  const { t } = useTranslation();
  const count = useStoreSelector(selectUnsentWorkCount);
  const signOut = useAction(useSignOut());
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        tone="danger"
        title={t('settings.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.signOut.title')}
        message={
          count > 0
            ? t('settings.signOut.unsent', { count })
            : t('settings.signOut.message')
        }
        confirmLabel={t('settings.signOut.action')}
        isDestructive={count > 0}
        isLoading={signOut.isPending}
        error={signOut.errorMessage}
        onConfirm={() => signOut.run()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
