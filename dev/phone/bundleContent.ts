const NON_APP_DIRECTORIES = [
  'dev/',
  'test/',
  'bench/',
  'server/',
  'back-office/',
];

export interface TestLogin {
  email: string;
  password: string;
}

/** `modulePaths` are relative to the project root. */
export function findForbiddenModules(modulePaths: string[]): string[] {
  return modulePaths.filter(modulePath =>
    NON_APP_DIRECTORIES.some(directory => modulePath.startsWith(directory)),
  );
}

export function findBundledLogins(
  code: string,
  logins: TestLogin[],
): TestLogin[] {
  return logins.filter(
    ({ email, password }) => code.includes(email) || code.includes(password),
  );
}
