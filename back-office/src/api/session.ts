/** The admin's session token, shared by the browser's tabs. */

const TOKEN_KEY = 'ramal.token';

export type SessionEndReason = 'signed_out' | 'expired';

interface Session {
  token: string | null;
  endReason?: SessionEndReason;
}

const listeners = new Set<() => void>();
let session: Session = { token: localStorage.getItem(TOKEN_KEY) };

function setSession(nextSession: Session): void {
  session = nextSession;
  listeners.forEach(listener => listener());
}

export function getSession(): Session {
  return session;
}

export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function startSession(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
  setSession({ token });
}

export function endSession(endReason: SessionEndReason): void {
  localStorage.removeItem(TOKEN_KEY);
  setSession({ token: null, endReason });
}

window.addEventListener('storage', () => {
  const token = localStorage.getItem(TOKEN_KEY);
  if (token !== session.token) {
    setSession({ token });
  }
});
