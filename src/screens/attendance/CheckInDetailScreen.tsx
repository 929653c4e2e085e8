import { useNavigation } from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { FigureRow } from '../../components/cards/FigureRow';
import { Avatar } from '../../components/indicators/Avatar';
import { Notice } from '../../components/indicators/Notice';
import { Row } from '../../components/layout/Row';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { Typography } from '../../components/text/Typography';
import { SiteMap } from '../../containers/SiteMap';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { useCanManage } from '../../hooks/useCanManage';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import { selectCurrentMember } from '../../redux/selectors/identity';
import type { RouteProps } from '../../types/routes/routes';
import {
  canConfirmHours,
  getWorkedMs,
  isUnconfirmed,
  needsEstimate,
  type CheckIn,
} from '../../utils/attendance';
import { formatDay, formatTime } from '../../utils/dates';
import { formatDuration } from '../../utils/durations';
import { capitalize } from '../../utils/text';
import { CheckInChips } from './CheckInChips';
import { CheckInHistory } from './CheckInHistory';
import { CheckOutEstimateSheet } from './CheckOutEstimateSheet';
import { useCheckInContext } from './useCheckInContext';

export function CheckInDetailScreen({
  route,
  navigation,
}: RouteProps<'CheckInDetail'>): JSX.Element {
  const { t } = useTranslation();
  const checkIn = useRow('checkIns', route.params.checkInId);
  return checkIn ? (
    <CheckInDetail checkIn={checkIn} />
  ) : (
    <StackScreen title={t('attendance.detail.title')} isScrollable>
      <EmptyState
        illustration="search"
        title={t('attendance.detail.missingTitle')}
        message={t('attendance.detail.missingMessage')}
        actionLabel={t('common.back')}
        onAction={() => navigation.goBack()}
      />
    </StackScreen>
  );
}

interface CheckInDetailProps {
  checkIn: CheckIn;
}

function CheckInDetail({ checkIn }: CheckInDetailProps): JSX.Element {
  const { inAt, outAt, lat, lng } = checkIn;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const viewer = useStoreSelector(selectCurrentMember);
  const site = useRow('sites', checkIn.siteId);
  const canCorrect = useCanManage() && site !== undefined;
  const canEstimate =
    viewer.id === checkIn.memberId && needsEstimate(checkIn, nowMs);
  const canConfirm = canCorrect && canConfirmHours(viewer, checkIn.memberId);
  const { memberName, siteName, timeZone } = useCheckInContext(checkIn);
  const [isEstimating, setIsEstimating] = useState(false);
  const needsConfirmation = isUnconfirmed(checkIn);

  const footer = (canEstimate || canCorrect) && (
    <>
      {canEstimate && (
        <Button
          label={t('checkIn.forgotten.title')}
          onPress={() => setIsEstimating(true)}
        />
      )}
      {canCorrect && (
        <Button
          variant={
            needsConfirmation && canConfirm && !canEstimate
              ? 'primary'
              : 'outline'
          }
          label={t(
            canConfirm && outAt && !checkIn.confirmedById
              ? 'attendance.detail.confirm'
              : 'attendance.detail.correct',
          )}
          onPress={() => navigation.navigate('HoursEditor', { checkIn })}
        />
      )}
    </>
  );

  return (
    <StackScreen
      title={t('attendance.detail.title')}
      isScrollable
      footer={footer}
    >
      <Stack gap="md">
        <Row gap="md">
          <Avatar name={memberName} />
          <Stack style={styles.fill}>
            <Typography variant="title">{memberName}</Typography>
            <Typography variant="caption" color="textSecondary">
              {siteName}
            </Typography>
          </Stack>
        </Row>
        <CheckInChips checkIn={checkIn} />
        <FigureRow
          figures={[
            {
              label: t('attendance.detail.in'),
              value: formatTime(inAt, timeZone),
              caption: capitalize(formatDay(inAt, timeZone)),
            },
            {
              label: t('attendance.detail.out'),
              value: outAt ? formatTime(outAt, timeZone) : '–',
              caption: outAt
                ? capitalize(formatDay(outAt, timeZone))
                : t('attendance.detail.open'),
            },
            {
              label: t('attendance.detail.hours'),
              value: outAt ? formatDuration(t, getWorkedMs(checkIn)) : '–',
            },
          ]}
        />
        {needsConfirmation && (
          <Notice
            tone="neutral"
            message={t(
              canCorrect && !canConfirm
                ? 'attendance.detail.needsOtherManager'
                : 'attendance.detail.needsConfirmation',
            )}
          />
        )}
        {site && lat !== null && lng !== null && (
          <SiteMap isCard fence={site} position={{ lat, lng }} />
        )}
        <SectionHeader title={t('attendance.detail.history')} />
        <CheckInHistory checkIn={checkIn} timeZone={timeZone} />
      </Stack>
      {isEstimating && (
        <CheckOutEstimateSheet
          checkIn={checkIn}
          onClose={() => setIsEstimating(false)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
