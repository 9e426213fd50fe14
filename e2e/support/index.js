export { expect } from '@playwright/test';
export { expectSuccess } from '../../backend/testing/apiClient.js';
export * from './actions.js';
export { test } from './fixtures.js';
