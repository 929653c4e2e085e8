import type { Schemas } from '../../types/rows';
import { CodedError, toCodedError } from '../../utils/errors';
import type { Credentials, Session } from './credentials';

export interface AccessTokens {
  getAccessToken(): string | undefined;
  /**
   * Calls `send` with the bearer header, and once more after a 401 and a refresh.
   * Signs out when the server refuses the refresh token, and only then.
   */
  authorize<TResult>(
    send: (headers: Record<string, string>) => Promise<TResult>,
  ): Promise<TResult>;
}

/** A refreshed token stays in memory: on iOS, rewriting a keychain item can lose it. */
export function createAccessTokens(
  credentials: Credentials,
  requestRefresh: (refreshToken: string) => Promise<Schemas['RefreshResponse']>,
): AccessTokens {
  const refreshedTokens = new WeakMap<Session, string>();
  const activeRefreshes = new WeakMap<Session, Promise<void>>();

  const getToken = (session: Session) =>
    refreshedTokens.get(session) ?? session.accessToken;

  async function runRefresh(session: Session): Promise<void> {
    try {
      refreshedTokens.set(
        session,
        (await requestRefresh(session.refreshToken)).accessToken,
      );
    } catch (error) {
      const { code, message } = toCodedError(error);
      if (code === 'unauthenticated' && credentials.getSession() === session) {
        await credentials.setSession(null);
      }
      // The request that needed the token was not refused, so it must stay retryable.
      throw new CodedError(code, message, true);
    } finally {
      activeRefreshes.delete(session);
    }
  }

  function refreshSession(session: Session): Promise<void> {
    const refresh = activeRefreshes.get(session) ?? runRefresh(session);
    activeRefreshes.set(session, refresh);
    return refresh;
  }

  return {
    getAccessToken() {
      const session = credentials.getSession();
      return session ? getToken(session) : undefined;
    },
    async authorize(send) {
      // The retry uses this session too, even if another member has signed in meanwhile.
      const session = credentials.getSession();
      if (!session) {
        return send({});
      }
      const token = getToken(session);
      try {
        return await send({ Authorization: `Bearer ${token}` });
      } catch (error) {
        if (toCodedError(error).code !== 'unauthenticated') {
          throw error;
        }
        if (getToken(session) === token) {
          await refreshSession(session);
        }
        return send({ Authorization: `Bearer ${getToken(session)}` });
      }
    },
  };
}
