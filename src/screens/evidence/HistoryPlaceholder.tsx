import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { SkeletonList } from '../../components/states/SkeletonList';
import type { EvidenceHistory } from './useEvidenceHistory';

export interface HistoryPlaceholderProps {
  history: EvidenceHistory;
  isFiltered: boolean;
  onClearFilters: () => void;
}

/** Says why the history has no rows. */
export function HistoryPlaceholder({
  history: { entries, isOffline, errorMessage, refresh },
  isFiltered,
  onClearFilters,
}: HistoryPlaceholderProps): JSX.Element {
  const { t } = useTranslation();
  if (isOffline) {
    const message = t('review.history.offlineEmpty');
    return <ErrorState isOffline message={message} onRetry={refresh} />;
  }
  if (errorMessage) {
    return <ErrorState message={errorMessage} onRetry={refresh} />;
  }
  if (!entries) {
    return <SkeletonList />;
  }
  return isFiltered ? (
    <EmptyState
      illustration="search"
      title={t('review.history.noMatchesTitle')}
      message={t('review.history.noMatchesMessage')}
      actionLabel={t('review.filter.clear')}
      onAction={onClearFilters}
    />
  ) : (
    <EmptyState
      illustration="camera"
      title={t('review.history.emptyTitle')}
      message={t('review.history.emptyMessage')}
    />
  );
}
