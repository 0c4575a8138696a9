import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { DEV_PROVIDER_API_KEY } from '../../dev/environment';
import { createHttpsProvider } from '../../server/src/provider/httpsProvider';
import type { ProviderOrder } from '../../server/src/provider/provider';
import type { ProviderSettings } from '../../server/src/settings';

export function buildOrder(
  overrides: Partial<ProviderOrder> = {},
): ProviderOrder {
  return {
    reference: randomUUID(),
    providerCode: 'CLARO',
    target: '3101234567',
    amountMinor: 10_000,
    quantity: 1,
    currency: 'COP',
    expiresAt: new Date(Date.now() + 120_000),
    ...overrides,
  };
}

/** The real adapter, closed when the current test finishes. */
export function createTestAdapter(
  settings: Partial<ProviderSettings> & { url: string },
) {
  const provider = createHttpsProvider({
    apiKey: DEV_PROVIDER_API_KEY,
    timeoutMs: 20_000,
    ...settings,
  });
  onTestFinished(() => provider.close());
  return provider;
}
