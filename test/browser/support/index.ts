export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export * from './backOffice';
export * from './phone';
export { test } from './test';
