import type { JSX } from 'react';
import { ProgressBar } from '../../components/indicators/ProgressBar';
import { STATUS_TONES, type TaskProgress } from '../../utils/task-status';

export interface TaskProgressBarProps {
  tasks: readonly TaskProgress[];
  label: string;
}

export function TaskProgressBar({
  tasks,
  label,
}: TaskProgressBarProps): JSX.Element | null {
  if (tasks.length === 0) {
    return null;
  }
  const segments = (['approved', 'submitted'] as const).map(status => ({
    value: tasks.filter(progress => progress.status === status).length,
    tone: STATUS_TONES[status],
  }));
  return <ProgressBar total={tasks.length} label={label} segments={segments} />;
}
