import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { selectSiteTimeZone } from '../../redux/selectors/identity';
import type { Draft } from '../../types/queue';
import { PhotoGrid } from './PhotoGrid';

export interface SavedDraftProps {
  draft: Draft;
}

/** Shows a draft that cannot be submitted while the company is read-only. */
export function SavedDraft({
  draft: { task, photos, note },
}: SavedDraftProps): JSX.Element {
  const { t } = useTranslation();
  const timeZone = useStoreSelector(state =>
    selectSiteTimeZone(state, task.siteId),
  );
  return (
    <Stack gap="sm">
      <SectionHeader title={t('tasks.savedDraft.title')} />
      <Typography variant="caption" color="textSecondary">
        {t('tasks.savedDraft.message')}
      </Typography>
      <PhotoGrid photos={photos} timeZone={timeZone} />
      {note !== '' && <Typography variant="paragraph">{note}</Typography>}
    </Stack>
  );
}
