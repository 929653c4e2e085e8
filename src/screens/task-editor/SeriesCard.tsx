import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { TimeColumn } from '../../components/cards/TimeColumn';
import { Icon } from '../../components/icons/Icon';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { useRow } from '../../hooks/useRow';
import { selectIsSeriesPending } from '../../redux/selectors/schedules';
import type { TaskSeries } from '../../types/schedules';
import { hasSite } from '../../utils/roles';
import { formatLocalDate, trimSeconds } from '../../utils/wall-clock';
import { RepeatChip } from './RepeatChip';
import { useSiteToday } from './useSiteSeries';

export interface SeriesCardProps {
  series: TaskSeries;
  onPress?: () => void;
}

export function SeriesCard({ series, onPress }: SeriesCardProps): JSX.Element {
  const { t } = useTranslation();
  const member = useRow('members', series.memberId);
  const isPending = useStoreSelector(state =>
    selectIsSeriesPending(state, series.id),
  );
  const today = useSiteToday(series.siteId);
  const needsMember = !member?.active || !hasSite(member, series.siteId);
  const tone = isPending ? 'warning' : 'neutral';

  return (
    <Card stripeTone={needsMember ? 'danger' : tone} onPress={onPress}>
      <Row gap="md">
        <TimeColumn
          primary={trimSeconds(series.dueTime)}
          secondary={t('tasks.card.due')}
        />
        <Stack gap="xs" style={styles.texts}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {series.title}
          </Typography>
          {!needsMember && (
            <Typography
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
            >
              {member.name}
            </Typography>
          )}
          <Row gap="xs" wrap>
            <RepeatChip seriesId={series.id} />
            {isPending && (
              <Chip tone="warning" label={t('tasks.card.waitingToSend')} />
            )}
            {series.startsOn > today && (
              <Chip
                label={t('taskEditor.series.startsOn', {
                  date: formatLocalDate(series.startsOn, 'D MMM'),
                })}
              />
            )}
            {series.endsOn && (
              <Chip
                label={t('taskEditor.series.endsOn', {
                  date: formatLocalDate(series.endsOn, 'D MMM'),
                })}
              />
            )}
            {needsMember && (
              <Chip tone="danger" label={t('taskEditor.series.needsMember')} />
            )}
          </Row>
        </Stack>
        {onPress && <Icon icon={ChevronRight} color="textSecondary" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
