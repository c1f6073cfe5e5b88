import type { ErrorResponse } from '@shortroll/contracts/common';
import type { FastifyBaseLogger } from 'fastify';
import { ZodError } from 'zod';
import { ApiError } from '../../http/ApiError.ts';

/** Converts an error thrown while handling a frame to the API's format, and logs unexpected ones. */
export function describeFrameError(logger: FastifyBaseLogger, error: unknown): ErrorResponse {
    if (error instanceof ApiError) {
        return { code: error.code, message: error.message };
    }
    if (error instanceof ZodError) {
        const problems = error.issues.map((issue) => `${issue.path.join('/')} ${issue.message}`);
        return { code: 'INVALID_INPUT', message: problems.join(', ') };
    }
    if (error instanceof SyntaxError) {
        return { code: 'INVALID_INPUT', message: 'frame is not valid JSON' };
    }
    logger.error({ err: error }, 'frame handler failed');
    return { code: 'INTERNAL_ERROR', message: 'internal server error' };
}
