import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Notice } from '../../components/indicators/Notice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useRow } from '../../hooks/useRow';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectSiteOptions } from '../../redux/selectors/sites';
import type { RouteProps } from '../../types/routes/routes';
import { MissingSiteState } from '../sites/MissingSiteState';
import { CopySeriesSheet } from './CopySeriesSheet';
import { SeriesCard } from './SeriesCard';
import { useSiteSeries } from './useSiteSeries';

export function TaskSeriesListScreen({
  route,
  navigation,
}: RouteProps<'TaskSeriesList'>): JSX.Element {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const site = useRow('sites', siteId);
  const seriesList = useSiteSeries(siteId);
  const otherSiteOptions = useStoreSelector(selectSiteOptions).filter(
    option => option.value !== siteId,
  );
  const isReadOnly = useIsReadOnly();
  const refreshProps = useSyncRefresh();
  const [isCopying, setIsCopying] = useState(false);
  const canAdd = !isReadOnly && !!site && !site.archived;
  const canCopy =
    !isReadOnly && seriesList.length > 0 && otherSiteOptions.length > 0;

  function addSeries(): void {
    navigation.navigate('TaskEditor', { siteId, isRepeating: true });
  }

  if (!site) {
    return (
      <StackScreen title={t('taskEditor.series.title')} isScrollable>
        <MissingSiteState />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('taskEditor.series.title')}
      headerAction={
        canAdd && (
          <IconButton
            variant="accent"
            icon={Plus}
            label={t('taskEditor.series.add')}
            onPress={addSeries}
          />
        )
      }
      footer={
        canCopy && (
          <Button
            variant="outline"
            icon={Copy}
            label={t('taskEditor.copy.title')}
            onPress={() => setIsCopying(true)}
          />
        )
      }
    >
      <List
        data={seriesList}
        keyExtractor={series => series.id}
        renderItem={({ item }) => (
          <SeriesCard
            series={item}
            onPress={
              isReadOnly
                ? undefined
                : () => navigation.navigate('TaskEditor', { seriesId: item.id })
            }
          />
        )}
        {...refreshProps}
        ListHeaderComponent={
          seriesList.length > 0 ? (
            <Stack gap="sm">
              {site.archived && (
                <Notice
                  tone="warning"
                  message={t('taskEditor.series.archived')}
                />
              )}
              <SectionHeader
                title={site.name}
                detail={String(seriesList.length)}
              />
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration="schedule"
            title={t('taskEditor.series.emptyTitle')}
            message={t('taskEditor.series.emptyMessage')}
            actionLabel={canAdd ? t('taskEditor.series.add') : undefined}
            actionIcon={Plus}
            onAction={addSeries}
          />
        }
      />
      {isCopying && (
        <CopySeriesSheet
          seriesList={seriesList}
          siteOptions={otherSiteOptions}
          onClose={() => setIsCopying(false)}
        />
      )}
    </StackScreen>
  );
}
