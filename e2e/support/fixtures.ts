import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest } from '@playwright/test';
import { buildDevApp } from '@shortroll/dev-server/devApp';
import { parseConfig } from '@shortroll/server/config';
import { API_PORT, API_URL, PREVIEW_URL } from './addresses.ts';

export const test = baseTest.extend({
    async config({}, provideFixture) {
        const directory = await mkdtempDisposable(path.join(tmpdir(), 'shortroll-e2e-'));
        await provideFixture(
            parseConfig({
                PUBLIC_URL: API_URL,
                DATA_DIRECTORY: directory.path,
                LOG_LEVEL: 'error',
                RATE_LIMIT_ENABLED: 'false',
                FEDERATION_ALLOW_PRIVATE_ADDRESSES: 'true',
            }),
        );
        await directory.remove();
    },

    /** The real server on a new database. `app.context.clock.offsetMs` shifts its clock. */
    app: [
        async ({ config }, provideFixture) => {
            const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
            const app = await buildDevApp(config, clock);
            await app.listen({ host: '127.0.0.1', port: API_PORT });
            await provideFixture(app);
            await app.close();
        },
        { auto: true },
    ],

    /** Opens the app on a new device on which `user` is signed in. */
    async openDevice({ browser }, provideFixture) {
        const contexts = [];
        await provideFixture(async (user, { route = '/', ...contextOptions } = {}) => {
            const session = {
                token: user.token,
                sessionId: user.sessionId,
                user: (await user.get('/me')).json(),
            };
            const localStorage = [{ name: 'session', value: JSON.stringify(session) }];
            const storageState = { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
            const context = await browser.newContext({ storageState, ...contextOptions });
            contexts.push(context);
            const page = await context.newPage();
            await page.goto(route);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});
