import type { FastifyServerOptions } from 'fastify';

/** Omits the error message, which can quote user content or a network address. */
function serializeError(error: Error & { code?: string }): {
    type: string;
    message: string;
    stack: string;
} {
    const stackFrames = error.stack?.replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
    return { type: error.name, message: error.code ?? '', stack: stackFrames.join('\n') };
}

export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
    return {
        level,
        serializers: {
            err: serializeError,
            req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        },
    };
}
