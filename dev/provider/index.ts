export { startFakeProvider, type FakeProvider } from './fakeProvider';
export { PROVIDER_MODES, type ModeChooser, type ProviderMode } from './modes';
export type { Delivery, PastDelivery } from './orderStore';
