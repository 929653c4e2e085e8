import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Avatar } from '../../components/indicators/Avatar';
import { Notice } from '../../components/indicators/Notice';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/text/Typography';
import { SiteMap } from '../../containers/SiteMap';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { useCanManage } from '../../hooks/useCanManage';
import { useNow } from '../../hooks/useNow';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectSiteStatuses } from '../../redux/selectors/attendance';
import { selectHasRole } from '../../redux/selectors/identity';
import type { RouteProps } from '../../types/routes/routes';
import { sortBy } from '../../utils/collections';
import type { SiteStatus } from '../../utils/site-status';
import { countDone } from '../../utils/task-status';
import { AbsenceCard } from '../attendance/AbsenceCard';
import { CheckInCard } from '../attendance/CheckInCard';
import { TaskCard } from '../tasks/TaskCard';
import { MissingSiteState } from './MissingSiteState';
import { describeSiteLocation } from './site-summary';
import { SiteFigures } from './SiteFigures';
import { SiteLinks } from './SiteLinks';
import { useSitePeople } from './useSitePeople';

export function SiteDetailScreen({
  route,
  navigation,
}: RouteProps<'SiteDetail'>): JSX.Element {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const nowMs = useNow();
  const canManage = useCanManage();
  const status = useStoreSelector(state =>
    selectSiteStatuses(state, nowMs).find(({ site }) => site.id === siteId),
  );
  const editButton = canManage && status && (
    <IconButton
      icon={Pencil}
      label={t('sites.detail.edit')}
      onPress={() => navigation.navigate('SiteEditor', { siteId })}
    />
  );

  return (
    <StackScreen
      title={t('sites.detail.title')}
      headerAction={editButton}
      isScrollable
      {...useSyncRefresh()}
    >
      {status ? <SiteDetail status={status} /> : <MissingSiteState />}
    </StackScreen>
  );
}

interface SiteDetailProps {
  status: SiteStatus;
}

function SiteDetail({ status }: SiteDetailProps): JSX.Element {
  const { site, absences, recentCheckIns, tasks } = status;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useStoreSelector(state => selectHasRole(state, 'manager'));
  const people = useSitePeople(status);

  const renderHint = (text: string) => (
    <Typography variant="paragraph" color="textSecondary">
      {text}
    </Typography>
  );

  return (
    <Stack gap="sm">
      <Stack>
        <Typography role="heading" variant="display">
          {site.name}
        </Typography>
        {renderHint(describeSiteLocation(t, site))}
      </Stack>
      {site.archived && (
        <Notice tone="neutral" message={t('sites.detail.archivedNotice')} />
      )}
      <SiteMap isCard fence={site} position={null} />
      <SiteFigures statuses={[status]} />

      <SectionHeader title={t('sites.detail.attendance')} />
      {absences.map(absence => (
        <AbsenceCard key={absence.shift.id} absence={absence} />
      ))}
      {recentCheckIns.map(checkIn => (
        <CheckInCard key={checkIn.id} checkIn={checkIn} knownContext="site" />
      ))}
      {absences.length + recentCheckIns.length === 0 &&
        renderHint(t('sites.detail.noAttendance'))}

      <SectionHeader
        title={t('sites.detail.tasks')}
        detail={
          tasks.length > 0
            ? t('tasks.countOfTotal', {
                done: countDone(tasks),
                total: tasks.length,
              })
            : t('sites.noTasks')
        }
      />
      {sortBy(tasks, ({ task }) => Date.parse(task.dueAt)).map(progress => (
        <TaskCard key={progress.task.id} progress={progress} />
      ))}
      {isManager && <SiteLinks site={site} />}

      <SectionHeader title={t('sites.detail.people')} />
      <Stack>
        {people.map(({ id, name, role, isRingActive }) => (
          <ListRow
            key={id}
            leading={
              <Avatar name={name} size="small" isRingActive={isRingActive} />
            }
            title={name}
            value={t(`people.roles.${role}`)}
            onPress={
              isManager
                ? () => navigation.navigate('MemberHours', { memberId: id })
                : undefined
            }
          />
        ))}
      </Stack>
      {people.length === 0 && renderHint(t('sites.detail.noPeople'))}
    </Stack>
  );
}
