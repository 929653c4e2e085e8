import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, type Figure } from '../../components/cards/FigureRow';
import { useStoreSelector } from '../../hooks/store';
import type { LivePosition } from '../../hooks/useLivePosition';
import { useNow } from '../../hooks/useNow';
import { selectOwnWeekMs } from '../../redux/selectors/attendance';
import { selectOwnShifts } from '../../redux/selectors/schedules';
import type { Site } from '../../types/rows';
import { getElapsedMs, type CheckIn } from '../../utils/attendance';
import { findCurrentShift } from '../../utils/check-in-site';
import { formatTime, HOUR_MS } from '../../utils/dates';
import { evaluateFence, formatDistance } from '../../utils/distance';
import { formatDuration } from '../../utils/durations';
import { NextShiftsSheet } from '../shifts/NextShiftsSheet';

const SHIFT_HORIZON_MS = 18 * HOUR_MS;

export interface CheckInFiguresProps {
  site: Site | undefined;
  timeZone: string;
  position: LivePosition;
  /** The open check-in, when it is at this site. */
  checkIn: CheckIn | undefined;
}

function buildDistanceFigure(
  t: TFunction,
  site: Site | undefined,
  position: LivePosition,
): Figure {
  const label = t('checkIn.figures.distance');
  if (!site || !position.recentFix) {
    return {
      label,
      value: '–',
      caption: t(
        position.isLocating
          ? 'checkIn.position.locating'
          : 'checkIn.position.noLocation',
      ),
    };
  }
  const {
    distanceM,
    flags: [flag],
  } = evaluateFence(position.recentFix, site);
  return {
    label,
    value: formatDistance(t, distanceM ?? 0),
    caption: t(
      `checkIn.position.${position.isLocating ? 'locating' : (flag ?? 'inside')}`,
    ),
    tone: flag ? 'warning' : 'success',
  };
}

export function CheckInFigures({
  site,
  timeZone,
  position,
  checkIn,
}: CheckInFiguresProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const weekMs = useStoreSelector(state => selectOwnWeekMs(state, nowMs));
  const ownShifts = useStoreSelector(selectOwnShifts);
  const [areShiftsVisible, setAreShiftsVisible] = useState(false);
  const shift = findCurrentShift(
    ownShifts.filter(({ siteId }) => siteId === site?.id),
    nowMs,
    SHIFT_HORIZON_MS,
  );

  const shiftEnd =
    shift &&
    t('checkIn.figures.shiftEnd', { time: formatTime(shift.endsAt, timeZone) });

  const timeFigure: Figure = checkIn
    ? {
        label: t('checkIn.figures.elapsed'),
        value: formatDuration(t, getElapsedMs(checkIn, nowMs)),
        caption:
          shiftEnd ??
          t('checkIn.figures.since', {
            time: formatTime(checkIn.inAt, timeZone),
          }),
      }
    : {
        label: t('checkIn.figures.shift'),
        value: shift ? formatTime(shift.startsAt, timeZone) : '–',
        caption: shiftEnd ?? t('checkIn.figures.myShifts'),
      };

  return (
    <>
      <FigureRow
        figures={[
          buildDistanceFigure(t, site, position),
          { ...timeFigure, onPress: () => setAreShiftsVisible(true) },
          {
            label: t('checkIn.figures.week'),
            value: formatDuration(t, weekMs),
            caption: t('checkIn.figures.myHours'),
            onPress: () => navigation.navigate('MyHours'),
          },
        ]}
      />
      {areShiftsVisible && (
        <NextShiftsSheet onClose={() => setAreShiftsVisible(false)} />
      )}
    </>
  );
}
