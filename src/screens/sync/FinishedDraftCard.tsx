import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { submitDraft } from '../../redux/thunks/drafts';
import type { Draft } from '../../types/queue';

export interface FinishedDraftCardProps {
  /** Must hold the photos that its task requires. */
  draft: Draft;
}

export function FinishedDraftCard({
  draft: { task, note, photos },
}: FinishedDraftCardProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  // The server accepts a deactivated member's work only if it dates from before the deactivation.
  const capturedAt = photos[photos.length - 1]?.takenAt;
  const submit = useAction(() =>
    dispatch(submitDraft(task, note, null, capturedAt)),
  );

  return (
    <Card stripeTone="warning">
      <Stack gap="sm">
        <Stack gap="xs">
          <Typography variant="bodyStrong" numberOfLines={2}>
            {task.title}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {t('tasks.card.draft', {
              taken: photos.length,
              count: task.photosRequired,
            })}
          </Typography>
        </Stack>
        <ErrorNotice message={submit.errorMessage} />
        <Button
          label={t('tasks.proof.submit')}
          isLoading={submit.isPending}
          onPress={submit.run}
        />
      </Stack>
    </Card>
  );
}
