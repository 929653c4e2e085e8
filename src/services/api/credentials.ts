import pLimit from 'p-limit';
import type { Schemas } from '../../types/rows';
import { createListeners } from '../../utils/listeners';
import type { KeychainService } from '../keychain/keychain';

export type Session = Schemas['SessionResponse'];

/** The signed-in session, kept in the keychain as one value. */
export interface Credentials {
  /** Rejects while the keychain is inaccessible, which is not a sign-out. */
  restoreSession(): Promise<void>;
  getSession(): Session | null;
  /** Signs in with the response of a sign-in route, or signs out with null. */
  setSession(session: Session | null): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export function createCredentials(keychain: KeychainService): Credentials {
  const listeners = createListeners();
  const runExclusively = pLimit(1);
  let currentSession: Session | null = null;

  function publishSession(session: Session | null): void {
    currentSession = session;
    listeners.notify();
  }

  return {
    async restoreSession() {
      const secret = await keychain.readSecret();
      publishSession(secret ? (JSON.parse(secret) as Session) : null);
    },
    getSession: () => currentSession,
    setSession: session =>
      runExclusively(async () => {
        await (session
          ? keychain.writeSecret(JSON.stringify(session))
          : keychain.deleteSecret());
        publishSession(session);
      }),
    subscribe: listeners.subscribe,
  };
}
