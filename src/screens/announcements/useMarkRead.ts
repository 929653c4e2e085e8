import { useEffect, useRef } from 'react';
import { useServices } from '../../hooks/contexts';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import {
  selectIsUnread,
  type Announcement,
} from '../../redux/selectors/announcements';
import { enqueueOperation } from '../../redux/thunks/queue';
import { getAnnouncementNotificationId } from '../../sync/notifier';

/** Queues the read and removes the announcement's notification. */
export function useMarkRead(announcement: Announcement): void {
  const { id, title } = announcement;
  const { notifications, crashReports } = useServices();
  const dispatch = useStoreDispatch();
  const isUnread = useStoreSelector(state =>
    selectIsUnread(state, announcement),
  );
  const isReadOnly = useIsReadOnly();
  // A refused read makes the announcement unread again, which must not queue another.
  const queuedId = useRef<string>(null);

  useEffect(() => {
    void notifications.cancelNotification(getAnnouncementNotificationId(id));
  }, [notifications, id]);

  useEffect(() => {
    if (isUnread && !isReadOnly && queuedId.current !== id) {
      queuedId.current = id;
      dispatch(
        enqueueOperation(
          {
            entity: 'announcement',
            op: 'update',
            entityId: id,
            payload: { isRead: true },
          },
          { subject: title },
        ),
      ).catch(crashReports.recordError);
    }
  }, [isUnread, isReadOnly, id, title, dispatch, crashReports]);
}
