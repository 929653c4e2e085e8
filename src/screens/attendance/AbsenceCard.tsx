import Clock from 'lucide-react-native/icons/clock';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Avatar } from '../../components/indicators/Avatar';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useCanManage } from '../../hooks/useCanManage';
import { useNow } from '../../hooks/useNow';
import { describeLastSync, formatShiftPeriod } from '../../i18n/attendance';
import type { Shift } from '../../types/schedules';
import type { Absence } from '../../utils/site-status';
import { CoverSheet } from '../shifts/CoverSheet';
import { useCheckInContext } from './useCheckInContext';

export interface AbsenceCardProps {
  absence: Absence;
  isSiteShown?: boolean;
}

export function AbsenceCard({
  absence: { shift, alert },
  isSiteShown = false,
}: AbsenceCardProps): JSX.Element {
  const { t } = useTranslation();
  // A list can recycle this card for another shift while the sheet is open.
  const [shiftToCover, setShiftToCover] = useState<Shift | null>(null);
  const canManage = useCanManage();
  const hasEnded = Date.parse(shift.endsAt) <= useNow();
  const { memberName, siteName, timeZone } = useCheckInContext(shift);
  const period = formatShiftPeriod(t, shift, timeZone);

  const coverButton = canManage && !hasEnded && (
    <Button
      variant="outline"
      size="compact"
      label={t('attendance.absence.cover')}
      onPress={() => setShiftToCover(shift)}
    />
  );

  return (
    <Card stripeTone="danger" trailing={coverButton}>
      <Row gap="md">
        <Avatar name={memberName} size="small" />
        <Stack gap="xs" style={styles.fill}>
          <Stack>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {memberName}
            </Typography>
            <Typography variant="caption" color="textSecondary">
              {period}
            </Typography>
            {isSiteShown && (
              <Typography
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
              >
                {siteName}
              </Typography>
            )}
            {alert && !hasEnded && (
              <Typography variant="caption" color="textSecondary">
                {describeLastSync(t, alert, timeZone)}
              </Typography>
            )}
          </Stack>
          <Row>
            <Chip
              tone="danger"
              icon={Clock}
              label={t(
                hasEnded
                  ? 'attendance.absence.ended'
                  : 'attendance.absence.waiting',
              )}
            />
          </Row>
        </Stack>
      </Row>
      {shiftToCover && (
        <CoverSheet
          shift={shiftToCover}
          onClose={() => setShiftToCover(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
