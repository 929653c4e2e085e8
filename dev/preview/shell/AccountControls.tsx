import axios from 'axios';
import type { JSX } from 'react';
import { API_URL } from '../api-url';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo-accounts';
import type { PhoneHandle } from '../phone-handle';
import { useAction } from './use-action';

export interface AccountControlsProps {
  phone: PhoneHandle;
  onSignedIn: () => void;
}

export function AccountControls({
  phone,
  onSignedIn,
}: AccountControlsProps): JSX.Element {
  const { errorMessage, runAction } = useAction();

  async function signInAs(email: string): Promise<void> {
    const response = await axios.post(`${API_URL}/auth/login`, {
      email,
      password: DEMO_PASSWORD,
    });
    phone.restart({ session: response.data });
    onSignedIn();
  }

  return (
    <section>
      <h2>Sign in as</h2>
      <div className="accounts">
        {Object.entries(DEMO_ACCOUNTS).map(([role, { name, email }]) => (
          <button
            key={role}
            title={email}
            onClick={() => runAction(() => signInAs(email))}
          >
            <strong>{role}</strong>
            <small>{name}</small>
          </button>
        ))}
      </div>
      <small>
        Or type {DEMO_ACCOUNTS.staff.email} and <code>{DEMO_PASSWORD}</code>
      </small>
      {errorMessage && <p role="alert">Could not sign in: {errorMessage}</p>}
    </section>
  );
}
