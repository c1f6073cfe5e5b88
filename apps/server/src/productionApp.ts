import { buildApp } from './app.ts';
import { systemClock } from './clock.ts';
import { parseConfig } from './config.ts';
import { openDataDirectory } from './dataDirectory.ts';
import type { App } from './http/App.ts';
import { createIdentityVerifiers } from './modules/auth/identityVerifier.ts';
import { OpenMeteoSource } from './modules/weather/OpenMeteoSource.ts';

/** Builds the server with its real dependencies, configured by `environment`. */
export function buildProductionApp(environment: NodeJS.ProcessEnv): Promise<App> {
    const config = parseConfig(environment);
    return buildApp({
        config,
        clock: systemClock,
        identityVerifiers: createIdentityVerifiers(config),
        weatherSource: config.WEATHER_API_URL
            ? new OpenMeteoSource(config.WEATHER_API_URL)
            : undefined,
        ...openDataDirectory(config.DATA_DIRECTORY),
    });
}
