import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { PageTitle } from '../../components/layout/PageTitle';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { CacheGate } from '../../containers/CacheGate';
import { TabScreen } from '../../containers/TabScreen';
import { useStoreSelector } from '../../hooks/store';
import { useCanManage } from '../../hooks/useCanManage';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectCompany } from '../../redux/selectors/identity';
import { selectSites } from '../../redux/selectors/sites';
import { getCalendarPeriod } from '../../utils/calendar-period';
import { AttendanceSegment } from '../attendance/AttendanceSegment';
import { PersonHoursButton } from '../attendance/PersonHoursButton';
import { ShiftsSegment } from '../shifts/ShiftsSegment';
import { LiveSitesSegment } from './LiveSitesSegment';

const SEGMENTS = ['sites', 'attendance', 'shifts'] as const;
type Segment = (typeof SEGMENTS)[number];

export function SitesScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useCanManage();
  const refreshProps = useSyncRefresh();
  const { timeZone } = useStoreSelector(selectCompany);
  const hasSites = useStoreSelector(selectSites).length > 0;
  const [segment, setSegment] = useState<Segment>('sites');
  const [dayOffset, setDayOffset] = useState(0);

  const addActions: Record<Segment, () => void> = {
    sites: () => navigation.navigate('SiteEditor', {}),
    attendance: () =>
      navigation.navigate('HoursEditor', {
        date: getCalendarPeriod('day', Date.now(), timeZone, dayOffset)
          .startDate,
      }),
    shifts: () => navigation.navigate('ShiftEditor', {}),
  };

  if (!hasSites) {
    return (
      <TabScreen isScrollable {...refreshProps}>
        <PageTitle title={t('sites.title')} />
        <CacheGate>
          <EmptyState
            illustration="sites"
            title={t('sites.empty.title')}
            message={t('sites.empty.message')}
            actionLabel={canManage ? t('sites.empty.action') : undefined}
            actionIcon={Plus}
            onAction={addActions.sites}
          />
        </CacheGate>
      </TabScreen>
    );
  }

  const actions = (
    <Row gap="sm">
      {segment === 'attendance' && <PersonHoursButton />}
      {canManage && (
        <IconButton
          variant="accent"
          icon={Plus}
          label={t(`sites.add.${segment}`)}
          onPress={addActions[segment]}
        />
      )}
    </Row>
  );
  const header = (
    <Stack gap="sm">
      <PageTitle title={t('sites.title')} action={actions} />
      <SegmentedControl
        label={t('sites.title')}
        options={SEGMENTS.map(value => ({
          value,
          label: t(`sites.segments.${value}`),
        }))}
        value={segment}
        onChange={setSegment}
      />
    </Stack>
  );

  return (
    <TabScreen>
      {segment === 'sites' && <LiveSitesSegment header={header} />}
      {segment === 'attendance' && (
        <AttendanceSegment
          header={header}
          dayOffset={dayOffset}
          onDayOffsetChange={setDayOffset}
        />
      )}
      {segment === 'shifts' && <ShiftsSegment header={header} />}
    </TabScreen>
  );
}
