import type { JSX } from 'react';
import type { SubscriptionStatus } from '../../../src/types/subscription';
import type { PhoneHandle } from '../phone-handle';
import { Switch } from './Switch';
import { useAction } from './use-action';
import { useObservable } from './use-observable';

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
  const state = useObservable(phone.controls);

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
      <Switch
        label="Purchases wait for an invoice"
        isOn={state.isInvoiceBilling}
        onChange={isInvoiceBilling =>
          phone.restart({ device: { isInvoiceBilling } })
        }
      />
      {errorMessage && (
        <p role="alert">Sign in and go online first. ({errorMessage})</p>
      )}
    </section>
  );
}
