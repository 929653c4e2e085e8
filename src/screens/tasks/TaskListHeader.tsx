import type { JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { PageTitle } from '../../components/layout/PageTitle';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import type { TaskProgress } from '../../utils/task-status';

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
  const approvedCount = tasks.filter(
    ({ status }) => status === 'approved',
  ).length;
  const submittedCount = tasks.filter(
    ({ status }) => status === 'submitted',
  ).length;
  const doneLabel = t('tasks.list.done', {
    done: approvedCount + submittedCount,
    total: tasks.length,
  });
  const hasTasks = tasks.length > 0;

  return (
    <Stack gap="sm">
      <PageTitle
        title={title}
        action={
          action ??
          (hasTasks && (
            <Typography color="textSecondary">{doneLabel}</Typography>
          ))
        }
      />
      {children}
      {hasTasks && (
        <ProgressBar
          total={tasks.length}
          label={doneLabel}
          segments={[
            { value: approvedCount, tone: 'success' },
            { value: submittedCount, tone: 'warning' },
          ]}
        />
      )}
    </Stack>
  );
}
