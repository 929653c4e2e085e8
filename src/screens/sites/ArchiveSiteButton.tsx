import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useStoreDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { enqueueOperation } from '../../redux/thunks/queue';
import type { Site } from '../../types/rows';

export interface ArchiveSiteButtonProps {
  site: Site;
}

/** Archives the site, or restores an archived one. */
export function ArchiveSiteButton({
  site,
}: ArchiveSiteButtonProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const action = site.archived ? 'restore' : 'archive';

  const toggleArchived = useAction(async () => {
    const input = {
      entity: 'site',
      op: 'update',
      entityId: site.id,
      payload: { archived: !site.archived },
    } as const;
    await dispatch(
      enqueueOperation(input, {
        subject: site.name,
        baseUpdatedAt: site.updatedAt,
      }),
    );
    setIsConfirming(false);
    showToast({ message: t(`sites.archiving.done.${action}`) });
  });

  return (
    <>
      <Button
        variant={site.archived ? 'outline' : 'danger'}
        label={t(`sites.archiving.button.${action}`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(`sites.archiving.title.${action}`, { name: site.name })}
        message={t(`sites.archiving.message.${action}`)}
        confirmLabel={t(`sites.archiving.confirm.${action}`)}
        isDestructive={!site.archived}
        error={toggleArchived.errorMessage}
        onConfirm={toggleArchived.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
