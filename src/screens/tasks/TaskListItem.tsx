import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useRow } from '../../hooks/useRow';
import type { TaskListRow } from './task-list-rows';
import { TaskCard } from './TaskCard';

export interface TaskListItemProps {
  row: TaskListRow;
}

export function TaskListItem({ row }: TaskListItemProps): JSX.Element {
  const { t } = useTranslation();
  const site = useRow('sites', row.type === 'site' ? row.siteId : null);

  switch (row.type) {
    case 'task':
      return <TaskCard progress={row.progress} />;
    case 'earlier':
      return (
        <SectionHeader
          title={t('tasks.list.earlier')}
          detail={String(row.taskCount)}
        />
      );
    case 'site':
      return (
        <SectionHeader
          title={site?.name ?? t('tasks.formerSite')}
          detail={t('tasks.countOfTotal', {
            done: row.doneCount,
            total: row.taskCount,
          })}
        />
      );
  }
}
