import cors from '@fastify/cors';
import { buildApp } from '@shortroll/server/app';
import { type Clock, systemClock } from '@shortroll/server/clock';
import type { Config } from '@shortroll/server/config';
import { openDataDirectory } from '@shortroll/server/dataDirectory';
import type { App } from '@shortroll/server/http/App';
import { createIdentityVerifiers } from '@shortroll/server/modules/auth/identityVerifier';
import { FakeWeatherSource } from './FakeWeatherSource.ts';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real server with development fakes, and with CORS for the browser preview. */
export async function buildDevApp(config: Config, clock: Clock = systemClock): Promise<App> {
    const app = await buildApp({
        config,
        clock,
        identityVerifiers: createIdentityVerifiers(config),
        weatherSource: new FakeWeatherSource(),
        ...openDataDirectory(config.DATA_DIRECTORY),
    });
    await app.register(cors, {
        origin: LOOPBACK_ORIGIN_PATTERN,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        maxAge: 7200,
    });
    return app;
}
