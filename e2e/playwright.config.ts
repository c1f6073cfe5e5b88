import { defineConfig } from '@playwright/test';
import which from 'which';
import { PREVIEW_URL } from './support/addresses.ts';

export default defineConfig({
    testMatch: '*.test.ts',
    outputDir: '../test-results',
    globalSetup: './support/previewServer.ts',
    // The API address is compiled into the preview, so one test at a time can listen on it.
    workers: 1,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    },
});
