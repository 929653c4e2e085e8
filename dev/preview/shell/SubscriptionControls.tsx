import type { JSX } from 'react';
import type { PhoneHandle, SubscriptionStatus } from '../phone-handle';
import { useAction } from './use-action';

const STATUS_LABELS: [SubscriptionStatus, string][] = [
  ['trial', 'Trial'],
  ['active', 'Active'],
  ['past_due', 'Past due'],
  ['expired', 'Expired'],
];

export interface SubscriptionControlsProps {
  phone: PhoneHandle;
}

export function SubscriptionControls({
  phone,
}: SubscriptionControlsProps): JSX.Element {
  const { errorMessage, runAction } = useAction();

  return (
    <section>
      <h2>Set the company’s subscription</h2>
      <div className="options">
        {STATUS_LABELS.map(([status, label]) => (
          <button
            key={status}
            className="pill"
            onClick={() => runAction(() => phone.setSubscriptionStatus(status))}
          >
            {label}
          </button>
        ))}
      </div>
      {errorMessage && (
        <p role="alert">Sign in and go online first. ({errorMessage})</p>
      )}
    </section>
  );
}
