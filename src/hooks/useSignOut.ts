import { useServices } from './contexts';

/** Returns a function that signs out at once, offline too. Unsent work stays on the phone. */
export function useSignOut(): () => Promise<void> {
  const { api, credentials } = useServices();
  return async function signOut() {
    const session = credentials.getSession();
    await credentials.setSession(null);
    if (session) {
      // Offline, the forgotten token expires on the server instead.
      api
        .request('post', '/auth/logout', {
          body: { refreshToken: session.refreshToken },
        })
        .catch(() => {});
    }
  };
}
