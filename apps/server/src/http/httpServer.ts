import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import {
    jsonSchemaTransform,
    validatorCompiler,
    type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Config } from '../config.ts';
import { createLoggerOptions } from '../logging.ts';
import type { App } from './App.ts';
import { handleError, handleUnknownRoute } from './errorHandler.ts';

const MAX_REQUESTS_PER_MINUTE = 1200;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Node closes idle connections once; one that is busy then would stay open for keep-alive. */
function closeConnectionsOnShutdown(app: App): void {
    app.addHook('preClose', async () => {
        const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
        app.server.once('close', () => clearInterval(timer));
    });
}

/** Creates the Fastify instance with the behaviour that all routes share. */
export async function createHttpServer(config: Config): Promise<App> {
    const app = Fastify({
        logger: createLoggerOptions(config.LOG_LEVEL),
        logController: new LogController({ disableRequestLogging: true }),
        trustProxy: config.TRUST_PROXY,
        frameworkErrors: handleError,
    }).withTypeProvider<ZodTypeProvider>();

    app.setValidatorCompiler(validatorCompiler);
    // Response schemas are enforced by the type checker; parsing them again would only cost CPU.
    app.setSerializerCompiler(() => JSON.stringify);
    app.setErrorHandler(handleError);
    app.setNotFoundHandler(handleUnknownRoute);
    closeConnectionsOnShutdown(app);

    await app.register(helmet);
    await app.register(swagger, {
        openapi: {
            info: { title: 'Shortroll API', version: '1.0.0' },
            components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
            security: [{ session: [] }],
        },
        transform: jsonSchemaTransform,
    });
    if (config.RATE_LIMIT_ENABLED) {
        await app.register(rateLimit, { max: MAX_REQUESTS_PER_MINUTE, timeWindow: '1 minute' });
    }

    app.get('/health', { config: { access: 'public' } }, () => ({ status: 'ok' }));
    app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
    return app;
}
