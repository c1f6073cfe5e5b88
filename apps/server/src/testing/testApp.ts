import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { buildApp } from '../app.ts';
import { parseConfig } from '../config.ts';
import { openDataDirectory } from '../dataDirectory.ts';

class FakeClock {
    currentTime = Date.parse('2027-03-01T10:00:00Z');

    now() {
        return this.currentTime;
    }

    advanceBy(durationMs) {
        this.currentTime += durationMs;
    }
}

export function createTemporaryDirectory() {
    const directory = mkdtempSync(path.join(tmpdir(), 'shortroll-test-'));
    onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
    return directory;
}

/** Builds the real app on a new SQLite file, with a fake clock. It closes when the test ends. */
export async function createTestApp({ environment = {}, ...dependencies } = {}) {
    const config = parseConfig({
        PUBLIC_URL: 'https://shortroll.test',
        LOG_LEVEL: 'error',
        RATE_LIMIT_ENABLED: 'false',
        DATA_DIRECTORY: createTemporaryDirectory(),
        ...environment,
    });
    return startApp({
        config,
        clock: new FakeClock(),
        identityVerifiers: new Map(),
        ...dependencies,
    });
}

/** Closes `app` and builds another with the same dependencies and data directory. */
export async function restartTestApp(app) {
    await app.close();
    return startApp(app.context);
}

async function startApp(dependencies) {
    const storage = openDataDirectory(dependencies.config.DATA_DIRECTORY);
    const app = await buildApp({ ...dependencies, ...storage });
    onTestFinished(() => app.close());
    await app.ready();
    return app;
}

export function countRows(app, tableName) {
    return app.context.db.$client.prepare(`SELECT count(*) FROM ${tableName}`).pluck().get();
}

export function waitForJobs(app) {
    return app.context.jobQueue.waitUntilIdle();
}

/** Advances the fake clock and runs the jobs that become due. */
export async function advanceTime(app, durationMs) {
    await waitForJobs(app);
    app.context.clock.advanceBy(durationMs);
    await waitForJobs(app);
}
