import { v4 as generateUuid } from 'uuid';
import { parseJson } from '../../utils/json';
import { logError } from '../../utils/logError';
import { createStore, type ReadonlyStore } from '../../utils/store';
import { createAppServices, type AppServices } from '../appServices';
import { getAccountQuery } from '../queries/account';
import {
  openSession,
  type Credentials,
  type Session,
  type SessionDependencies,
} from './session';

/** Why a session ended, when Sign-in should explain it. */
type SignOutReason = 'expired' | 'deletionRequested';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'restoreFailed'; error: unknown }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; session: Session };

export interface SessionManager {
  state: ReadonlyStore<SessionState>;
  /** Waits for the stored session to load, and retries a failed load. Resolves to null without one. */
  loadSession(): Promise<Session | null>;
  /** Signs in with a token from the API. */
  startSession(token: string): Promise<void>;
  /** Wipes the device's data and, if the server is reachable, revokes the token. */
  signOut(): Promise<void>;
  /** Deactivates the account on the server, then wipes the device's data. */
  requestDeletion(): Promise<void>;
}

export function createSessionManager(
  dependencies: SessionDependencies,
): SessionManager {
  const { platform, httpClient } = dependencies;
  const state = createStore<SessionState>({ status: 'restoring' });
  /** The latest restore or wipe. A new session starts only after it. */
  let transition = restoreSession();

  function getSession(): Session | null {
    const current = state.getValue();
    return current.status === 'signedIn' ? current.session : null;
  }

  async function wipeDevice(): Promise<void> {
    await Promise.all([
      platform.secureStore.clear().catch(logError),
      platform.storage.clear().catch(logError),
      platform.notifier.cancelAllNotifications().catch(logError),
    ]);
  }

  function endSession(reason?: SignOutReason): Promise<void> {
    const session = getSession();
    transition = session ? session.close().then(wipeDevice) : wipeDevice();
    state.setValue({ status: 'signedOut', reason });
    return transition;
  }

  function openManagedSession(credentials: Credentials): Promise<Session> {
    return openSession(dependencies, credentials, () => {
      if (getSession()?.id === credentials.id) {
        void endSession('expired');
      }
    });
  }

  /** Unlike `session.services`, these are not aborted when the session closes. */
  function createDetachedServices({ token }: Session): AppServices {
    return createAppServices(request =>
      httpClient.sendRequest(request, { token }),
    );
  }

  async function openStoredSession(): Promise<void> {
    const credentials = parseJson(
      await platform.secureStore.getItem('session'),
    );
    if (credentials === null) {
      state.setValue({ status: 'signedOut' });
      // Completes a wipe that was interrupted by process termination.
      await wipeDevice();
    } else {
      const session = await openManagedSession(credentials as Credentials);
      state.setValue({ status: 'signedIn', session });
    }
  }

  /** A failure is not a sign-out: iOS can start the process before the first unlock, with the keychain locked. */
  async function restoreSession(): Promise<void> {
    try {
      await openStoredSession();
    } catch (error) {
      logError(error);
      state.setValue({ status: 'restoreFailed', error });
    }
  }

  return {
    state,
    async loadSession() {
      if (state.getValue().status === 'restoreFailed') {
        state.setValue({ status: 'restoring' });
        transition = restoreSession();
      }
      await transition;
      return getSession();
    },
    async startSession(token) {
      await transition;
      const credentials: Credentials = { id: generateUuid(), token };
      await platform.secureStore.setItem(
        'session',
        JSON.stringify(credentials),
      );
      const session = await openManagedSession(credentials);
      // The token may have consumed a one-time code, so a failure here keeps the session.
      await Promise.allSettled([
        session.queryClient.query(getAccountQuery(session.services)),
      ]);
      state.setValue({ status: 'signedIn', session });
    },
    async signOut() {
      const session = getSession();
      if (session) {
        void Promise.allSettled([
          createDetachedServices(session).auth.signOut(),
        ]);
      }
      await endSession();
    },
    async requestDeletion() {
      const session = getSession();
      if (!session) {
        return;
      }
      await createDetachedServices(session).account.requestDeletion();
      if (getSession() === session) {
        await endSession('deletionRequested');
      } else if (getSession() === null) {
        // The deletion revokes the token, and another request's 401 arrived first.
        state.setValue({ status: 'signedOut', reason: 'deletionRequested' });
      }
    },
  };
}
