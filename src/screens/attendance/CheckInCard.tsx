import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import { TimeColumn } from '../../components/cards/TimeColumn';
import { Avatar } from '../../components/indicators/Avatar';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { useNow } from '../../hooks/useNow';
import { formatWorkPeriod } from '../../i18n/attendance';
import type { Tone } from '../../themes/theme';
import {
  getElapsedMs,
  getWorkedMs,
  isUnconfirmed,
  isVerifiedOnSite,
  needsAttention,
  type CheckIn,
} from '../../utils/attendance';
import { formatShortDate, toMoment } from '../../utils/dates';
import { formatDuration } from '../../utils/durations';
import { capitalize } from '../../utils/text';
import { CheckInChips } from './CheckInChips';
import { useCheckInContext } from './useCheckInContext';

export interface CheckInCardProps {
  checkIn: CheckIn;
  /** What the surrounding list already tells the reader, and the card leaves out. */
  knownContext: 'member' | 'site' | 'day' | 'none';
}

function getStripeTone(checkIn: CheckIn, nowMs: number): Tone {
  if (isUnconfirmed(checkIn)) {
    return 'danger';
  }
  return needsAttention(checkIn, nowMs) ? 'warning' : 'success';
}

export function CheckInCard({
  checkIn,
  knownContext,
}: CheckInCardProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { memberName, siteName, timeZone } = useCheckInContext(checkIn);
  const day = toMoment(checkIn.inAt, timeZone);
  const period = formatWorkPeriod(t, checkIn, timeZone);
  const details = {
    member: [period],
    site: [period],
    day: [period, siteName],
    none: [formatShortDate(checkIn.inAt, timeZone), period, siteName],
  }[knownContext];

  return (
    <Card
      stripeTone={getStripeTone(checkIn, nowMs)}
      onPress={() =>
        navigation.navigate('CheckInDetail', { checkInId: checkIn.id })
      }
    >
      <Row gap="md">
        {knownContext === 'member' ? (
          <TimeColumn
            primary={day.format('D')}
            secondary={capitalize(day.format('ddd'))}
          />
        ) : (
          <Avatar
            name={memberName}
            size="small"
            isRingActive={!checkIn.outAt && isVerifiedOnSite(checkIn)}
          />
        )}
        <Stack gap="xs" style={styles.fill}>
          <Stack>
            <Row gap="sm">
              <Typography
                variant="bodyStrong"
                numberOfLines={1}
                style={styles.fill}
              >
                {knownContext === 'member' ? siteName : memberName}
              </Typography>
              <Typography
                variant="control"
                color={checkIn.outAt ? 'text' : 'textSecondary'}
              >
                {formatDuration(
                  t,
                  checkIn.outAt
                    ? getWorkedMs(checkIn)
                    : getElapsedMs(checkIn, nowMs),
                )}
              </Typography>
            </Row>
            <Typography
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
            >
              {details.join(' · ')}
            </Typography>
          </Stack>
          <CheckInChips checkIn={checkIn} />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
