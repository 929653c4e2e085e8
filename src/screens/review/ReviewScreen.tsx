import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { PageTitle } from '../../components/layout/PageTitle';
import { Stack } from '../../components/layout/Stack';
import { TabScreen } from '../../containers/TabScreen';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectOnSiteCount } from '../../redux/selectors/attendance';
import { selectReviewQueueCount } from '../../redux/selectors/review';
import { OnSiteSegment } from '../attendance/OnSiteSegment';
import { HistoryList } from '../evidence/HistoryList';
import { PendingList } from './PendingList';

type Segment = 'pending' | 'history' | 'onSite';

export function ReviewScreen(): JSX.Element {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<Segment>('pending');
  const pendingCount = useStoreSelector(selectReviewQueueCount);
  const nowMs = useNow();
  const onSiteCount = useStoreSelector(state =>
    selectOnSiteCount(state, nowMs),
  );

  const header = (
    <Stack gap="xs">
      <PageTitle title={t('navigation.tabs.review')} />
      <SegmentedControl<Segment>
        label={t('navigation.tabs.review')}
        value={segment}
        onChange={setSegment}
        options={[
          {
            value: 'pending',
            label: t('review.segments.pending', { total: pendingCount }),
          },
          { value: 'history', label: t('review.segments.history') },
          {
            value: 'onSite',
            label: t('review.segments.onSite', { total: onSiteCount }),
          },
        ]}
      />
    </Stack>
  );

  return (
    <TabScreen>
      {segment === 'pending' && (
        <PendingList
          header={header}
          onOpenHistory={() => setSegment('history')}
        />
      )}
      {segment === 'history' && <HistoryList header={header} />}
      {segment === 'onSite' && <OnSiteSegment header={header} />}
    </TabScreen>
  );
}
