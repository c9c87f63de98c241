import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: '*.screens.js',
  outputDir: '../../test-results/screenshots',
  use: { hasDemoData: true },
});
