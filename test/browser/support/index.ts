export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export * from './phone';
export { test } from './test';
