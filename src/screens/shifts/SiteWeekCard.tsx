import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/cards/Card';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useNow } from '../../hooks/useNow';
import {
  selectShiftsBySite,
  selectShiftSeriesBySite,
} from '../../redux/selectors/schedules';
import { selectTable } from '../../redux/selectors/tables';
import { spacing } from '../../themes/tokens';
import type { Site } from '../../types/rows';
import { formatWeekday } from '../../utils/repeats';
import { canWorkAt } from '../../utils/schedules';
import {
  formatLocalDate,
  getIsoWeekday,
  getLocalDate,
} from '../../utils/wall-clock';
import { buildRoster, listWeekDates, type RosterEntry } from './roster';
import { MAX_CELL_FONT_SCALE, RosterCell } from './RosterCell';
import { ShiftSeriesNotice } from './ShiftSeriesNotice';

export interface SiteWeekCardProps {
  site: Site;
  weekStart: string;
  onOpenShift: (shiftId: string) => void;
}

export function SiteWeekCard({
  site,
  weekStart,
  onOpenShift,
}: SiteWeekCardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const isReadOnly = useIsReadOnly();
  const shifts = useStoreSelector(state => selectShiftsBySite(state)(site.id));
  const seriesList = useStoreSelector(state =>
    selectShiftSeriesBySite(state)(site.id),
  );
  const members = useStoreSelector(state => selectTable(state, 'members'));
  const rows = useMemo(
    () => buildRoster({ site, shifts, seriesList, members }, weekStart, nowMs),
    [site, shifts, seriesList, members, weekStart, nowMs],
  );
  const dates = listWeekDates(weekStart);
  const today = getLocalDate(nowMs, site.timeZone);
  const openDates = isReadOnly ? [] : dates.filter(date => date >= today);
  const shiftCount = rows.reduce((count, row) => count + row.entries.length, 0);

  function addShift(date: string | undefined, memberId?: string): void {
    navigation.navigate('ShiftEditor', { siteId: site.id, memberId, date });
  }

  function openEntry({ id, state }: RosterEntry): void {
    if (state === 'planned') {
      navigation.navigate('ShiftEditor', { seriesId: id });
    } else {
      onOpenShift(id);
    }
  }

  return (
    <Card contentStyle={styles.card}>
      <Row gap="sm" style={styles.inset}>
        <Stack style={styles.fill}>
          <Typography
            role="heading"
            aria-level={3}
            variant="bodyStrong"
            numberOfLines={2}
          >
            {site.name}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {shiftCount > 0
              ? t('shifts.week.shiftCount', { count: shiftCount })
              : t('shifts.week.emptyTitle')}
          </Typography>
        </Stack>
        {openDates.length > 0 && (
          <IconButton
            variant="surface"
            icon={Plus}
            label={t('shifts.week.addTo', { site: site.name })}
            onPress={() => addShift(openDates[0])}
          />
        )}
      </Row>
      {seriesList.map(series => (
        <ShiftSeriesNotice key={series.id} series={series} site={site} />
      ))}
      {rows.length > 0 && (
        <Row>
          {dates.map(date => (
            <Typography
              key={date}
              variant={date === today ? 'chip' : 'footnote'}
              color={date === today ? 'success' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={styles.fill}
            >
              {`${formatWeekday(getIsoWeekday(date), 'ddd')}\n${formatLocalDate(date, 'D')}`}
            </Typography>
          ))}
        </Row>
      )}
      {rows.map(({ memberId, memberName, entries }) => (
        <Stack key={memberId} gap="xs">
          <Row gap="sm" style={styles.inset}>
            <Typography variant="label" numberOfLines={1} style={styles.fill}>
              {memberName}
            </Typography>
            {entries.some(entry => entry.state === 'needsCover') && (
              <Chip tone="danger" label={t('shifts.week.needsCover')} />
            )}
          </Row>
          <Row align="flex-start">
            {dates.map(date => (
              <RosterCell
                key={date}
                memberName={memberName}
                date={date}
                entries={entries.filter(entry => entry.date === date)}
                onOpen={openEntry}
                onAdd={
                  openDates.includes(date) && canWorkAt(members[memberId], site)
                    ? () => addShift(date, memberId)
                    : undefined
                }
              />
            ))}
          </Row>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
  fill: { flex: 1 },
});
