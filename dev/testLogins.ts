import type { Role } from '@ramal/core';
import logins from './logins.json' with { type: 'json' };

export function getTestLogin(role: Role) {
  const login = logins.find(candidate => candidate.role === role);
  if (!login) {
    throw new Error(`dev/logins.json has no login with role ${role}`);
  }
  return login;
}
