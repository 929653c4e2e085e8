import { useEffect, useMemo, type JSX, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/useToast';
import { Notice } from '../../components/indicators/Notice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { CacheGate } from '../../containers/CacheGate';
import { useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useRow } from '../../hooks/useRow';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import {
  selectOwnPendingCount,
  selectReviewSections,
  selectSupersededDecisions,
} from '../../redux/selectors/review';
import type { Submission } from '../../types/rows';
import type { ReviewSection } from '../../utils/review-queue';
import { PendingCard } from './PendingCard';
import { SupersededNotice } from './SupersededNotice';
import { useDecision } from './useDecision';

type PendingRow = ReviewSection | Submission;

function isSection(row: PendingRow): row is ReviewSection {
  return 'submissions' in row;
}

function PendingHeader({ siteId, submissions }: ReviewSection): JSX.Element {
  const { t } = useTranslation();
  const siteName = useRow('sites', siteId)?.name ?? t('tasks.formerSite');
  return (
    <SectionHeader
      title={siteId === null ? t('review.queue.lookFirst') : siteName}
      detail={String(submissions.length)}
    />
  );
}

export interface PendingListProps {
  header: ReactNode;
  onOpenHistory: () => void;
}

export function PendingList({
  header,
  onOpenHistory,
}: PendingListProps): JSX.Element {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isReadOnly = useIsReadOnly();
  const sections = useStoreSelector(selectReviewSections);
  const ownPendingCount = useStoreSelector(selectOwnPendingCount);
  const supersededItems = useStoreSelector(selectSupersededDecisions);
  const { run, isLocked, errorMessage } = useDecision();
  const rows = useMemo(
    () => sections.flatMap(section => [section, ...section.submissions]),
    [sections],
  );

  useEffect(() => {
    if (errorMessage) {
      showToast({ message: errorMessage, tone: 'danger' });
    }
  }, [errorMessage, showToast]);

  function renderRow({ item }: { item: PendingRow }): JSX.Element {
    return isSection(item) ? (
      <PendingHeader {...item} />
    ) : (
      <PendingCard
        submission={item}
        isLocked={isLocked}
        onApprove={
          isReadOnly ? undefined : () => run(item, { status: 'approved' })
        }
      />
    );
  }

  return (
    <List<PendingRow>
      data={rows}
      keyExtractor={row => (isSection(row) ? `site:${row.siteId}` : row.id)}
      getItemType={row => (isSection(row) ? 'section' : 'submission')}
      renderItem={renderRow}
      {...useSyncRefresh()}
      ListHeaderComponent={
        <Stack gap="sm">
          {header}
          {supersededItems.map(item => (
            <SupersededNotice key={item.operation.id} item={item} />
          ))}
          {ownPendingCount > 0 && (
            <Notice
              tone="neutral"
              message={t('review.queue.ownPending', { count: ownPendingCount })}
            />
          )}
        </Stack>
      }
      ListEmptyComponent={
        <CacheGate>
          <EmptyState
            illustration="review"
            title={t('review.queue.emptyTitle')}
            message={t('review.queue.emptyMessage')}
            actionLabel={t('review.queue.openHistory')}
            onAction={onOpenHistory}
          />
        </CacheGate>
      }
    />
  );
}
