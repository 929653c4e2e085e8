import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { TimeColumn } from '../../components/cards/TimeColumn';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import { formatShiftPeriod } from '../../i18n/attendance';
import { selectSiteTimeZone } from '../../redux/selectors/identity';
import type { Shift } from '../../types/schedules';
import { formatShortDate, toMoment } from '../../utils/dates';
import { capitalize } from '../../utils/text';

export interface ShiftCardProps {
  shift: Shift;
}

export function ShiftCard({ shift }: ShiftCardProps): JSX.Element {
  const { t } = useTranslation();
  const nowMs = useNow();
  const site = useRow('sites', shift.siteId);
  const timeZone = useStoreSelector(state =>
    selectSiteTimeZone(state, shift.siteId),
  );
  const isRunning =
    Date.parse(shift.startsAt) <= nowMs && nowMs < Date.parse(shift.endsAt);

  return (
    <Card stripeTone={isRunning ? 'success' : 'neutral'}>
      <Row gap="md">
        <TimeColumn
          primary={capitalize(toMoment(shift.startsAt, timeZone).format('ddd'))}
          secondary={formatShortDate(shift.startsAt, timeZone)}
        />
        <Stack style={styles.texts}>
          <Typography variant="bodyStrong">
            {formatShiftPeriod(t, shift, timeZone)}
          </Typography>
          <Typography variant="caption" color="textSecondary" numberOfLines={2}>
            {site?.name}
          </Typography>
        </Stack>
        {isRunning && (
          <Stack>
            <Chip tone="success" label={t('shifts.next.now')} />
          </Stack>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
