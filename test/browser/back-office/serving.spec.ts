import { expect, test } from '../support';

async function fetchPolicy(request, origin) {
  const response = await request.get(`${origin}/office/deposits`);
  return response.headers()['content-security-policy'];
}

test('the policy admits no inline code', async ({
  request,
  backOfficeOrigin,
}) => {
  const policy = await fetchPolicy(request, backOfficeOrigin);

  expect(policy).toContain("default-src 'none'; script-src 'self';");
  expect(policy).not.toContain('unsafe');
});

test('each response has a new style nonce', async ({
  request,
  backOfficeOrigin,
}) => {
  const firstPolicy = await fetchPolicy(request, backOfficeOrigin);

  expect(await fetchPolicy(request, backOfficeOrigin)).not.toBe(firstPolicy);
});

test('assets are cached as immutable', async ({
  request,
  backOfficeOrigin,
}) => {
  const page = await request.get(backOfficeOrigin);
  const [scriptPath] = (await page.text()).match(/\/office\/assets\/\S+\.js/);

  const script = await request.get(backOfficeOrigin + scriptPath);

  expect(script.headers()['cache-control']).toContain('immutable');
});

test('the page is never cached', async ({ request, backOfficeOrigin }) => {
  const page = await request.get(backOfficeOrigin);

  expect(page.headers()['cache-control']).toBe('no-store');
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
