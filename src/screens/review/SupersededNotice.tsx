import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/indicators/Notice';
import { useStoreDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { discardItem } from '../../redux/thunks/queue';
import type { SyncQueueItem } from '../../types/queue';
import { useItemStatus } from '../sync/useItemStatus';

export interface SupersededNoticeProps {
  item: SyncQueueItem;
}

/** Names the reviewer whose decision reached the server before this phone's. */
export function SupersededNotice({ item }: SupersededNoticeProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { explanation = '' } = useItemStatus(item);
  const dismissal = useAction(() => dispatch(discardItem(item)));
  return (
    <Notice
      tone="warning"
      title={item.subject}
      message={dismissal.errorMessage ?? explanation}
      actionLabel={t('review.queue.dismiss')}
      onPress={() => dismissal.run()}
    />
  );
}
