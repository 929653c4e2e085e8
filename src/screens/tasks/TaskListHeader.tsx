import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTitle } from '../../components/layout/PageTitle';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { countDone, type TaskProgress } from '../../utils/task-status';
import { TaskProgressBar } from './TaskProgressBar';

export interface TaskListHeaderProps {
  title: string;
  tasks: TaskProgress[];
  /** Replaces the count beside the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export function TaskListHeader({
  title,
  tasks,
  action,
  children,
}: TaskListHeaderProps): JSX.Element {
  const { t } = useTranslation();
  const doneLabel = t('tasks.list.done', {
    done: countDone(tasks),
    total: tasks.length,
  });

  return (
    <Stack gap="sm">
      <PageTitle
        title={title}
        action={
          action ??
          (tasks.length > 0 && (
            <Typography color="textSecondary">{doneLabel}</Typography>
          ))
        }
      />
      {children}
      <TaskProgressBar tasks={tasks} label={doneLabel} />
    </Stack>
  );
}
