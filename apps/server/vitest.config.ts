import { defineConfig } from 'vitest/config';

export default defineConfig({
    // Each test builds its own app and database, so test files can share a module cache.
    test: { isolate: false, maxWorkers: '100%', testTimeout: 60_000, hookTimeout: 60_000 },
});
