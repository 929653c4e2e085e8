import type { JSX } from 'react';
import { Button } from '../components/buttons/Button';
import { ErrorNotice } from '../components/indicators/ErrorNotice';
import type { Action } from '../hooks/useAction';
import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { SubscriptionNotice } from './SubscriptionNotice';

export interface SaveFooterProps {
  label: string;
  action: Pick<Action<[]>, 'isPending' | 'errorMessage'>;
  /** Blocks a second save while the screen closes. */
  isSaved: boolean;
  onPress: () => void;
}

/** The footer of a form that queues a write. On an expired company it explains why there is no button. */
export function SaveFooter({
  label,
  action,
  isSaved,
  onPress,
}: SaveFooterProps): JSX.Element {
  if (useIsReadOnly()) {
    return <SubscriptionNotice />;
  }
  return (
    <>
      <ErrorNotice message={action.errorMessage} />
      <Button
        label={label}
        isLoading={action.isPending}
        disabled={isSaved}
        onPress={onPress}
      />
    </>
  );
}
