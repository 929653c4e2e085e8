import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/useToast';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useAction } from '../../hooks/useAction';

export interface RevokeLinkDialogProps {
  onRevoke: () => Promise<void>;
  onClose: () => void;
}

export function RevokeLinkDialog({
  onRevoke,
  onClose,
}: RevokeLinkDialogProps): JSX.Element {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const revoke = useAction(async () => {
    await onRevoke();
    onClose();
    showToast({ message: t('reports.proof.revoked') });
  });

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('reports.proof.revokeTitle')}
      message={t('reports.proof.revokeMessage')}
      confirmLabel={t('reports.proof.revoke')}
      isLoading={revoke.isPending}
      error={revoke.errorMessage}
      onConfirm={() => revoke.run()}
      onCancel={onClose}
    />
  );
}
