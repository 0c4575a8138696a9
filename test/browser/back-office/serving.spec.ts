import { expect, test } from '../support';

test('the policy admits no inline code and gives styles a new nonce each time', async ({
  request,
  backOfficeOrigin,
}) => {
  const fetchPolicy = async () =>
    (await request.get(`${backOfficeOrigin}/office/deposits`)).headers()[
      'content-security-policy'
    ];

  const policy = await fetchPolicy();

  expect(policy).toContain("default-src 'none'; script-src 'self';");
  expect(policy).not.toContain('unsafe');
  expect(await fetchPolicy()).not.toBe(policy);
});

test('assets are cached as immutable and the page is never cached', async ({
  request,
  backOfficeOrigin,
}) => {
  const page = await request.get(backOfficeOrigin);
  const [scriptPath] = (await page.text()).match(/\/office\/assets\/\S+\.js/);

  const script = await request.get(backOfficeOrigin + scriptPath);

  expect(page.headers()['cache-control']).toBe('no-store');
  expect(script.headers()['cache-control']).toContain('immutable');
});

test('a missing asset does not fall back to the page', async ({
  request,
  backOfficeOrigin,
}) => {
  const response = await request.get(
    `${backOfficeOrigin}/office/assets/missing.js`,
  );

  expect(response.status()).toBe(404);
});
