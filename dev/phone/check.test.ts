import { describe, expect, it } from 'vitest';
import { findUnlinkedDependencies } from './autolinking';
import { findBundledLogins, findForbiddenModules } from './bundleContent';

describe('findForbiddenModules', () => {
  it.each(['dev/preview/main.tsx', 'test/app/setup.ts'])(
    'reports %s',
    modulePath => {
      expect(findForbiddenModules(['index.js', modulePath])).toEqual([
        modulePath,
      ]);
    },
  );

  it("ignores a dependency's own dev directory", () => {
    expect(findForbiddenModules(['node_modules/a/dev/index.js'])).toEqual([]);
  });
});

describe('findBundledLogins', () => {
  const login = { email: 'user@example.com', password: 'example-password' };

  it.each([login.email, login.password])('reports code containing %s', text => {
    expect(findBundledLogins(`var a="${text}"`, [login])).toEqual([login]);
  });

  it('ignores code without the login', () => {
    expect(findBundledLogins('var a="password"', [login])).toEqual([]);
  });
});

describe('findUnlinkedDependencies', () => {
  const config = {
    dependencies: { share: { platforms: { android: {}, ios: null } } },
  };

  it('reports a dependency that is missing from the config', () => {
    expect(
      findUnlinkedDependencies(['share', 'svg'], config, 'android'),
    ).toEqual(['svg']);
  });

  it('reports a dependency that is linked only on the other platform', () => {
    expect(findUnlinkedDependencies(['share'], config, 'ios')).toEqual([
      'share',
    ]);
  });
});
