import { defineConfig } from '@playwright/test';
import testConfig from '../playwright.config.ts';

export default defineConfig({
    ...testConfig,
    testMatch: '*.screens.ts',
    outputDir: '../../test-results',
    globalSetup: '../support/previewServer.ts',
    timeout: 180_000,
});
