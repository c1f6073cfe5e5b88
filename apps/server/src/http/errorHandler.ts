import type { ErrorResponse } from '@shortroll/contracts/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError.ts';

const ERROR_CODES_BY_STATUS: Record<number, string> = {
    404: 'NOT_FOUND',
    413: 'PAYLOAD_TOO_LARGE',
    415: 'UNSUPPORTED_MEDIA',
    429: 'RATE_LIMITED',
};

function convertToApiError(error: FastifyError): ApiError {
    const statusCode = error.statusCode ?? 500;
    if (statusCode >= 500) {
        return new ApiError(500, 'INTERNAL_ERROR', 'internal server error');
    }
    const code = ERROR_CODES_BY_STATUS[statusCode] ?? 'INVALID_INPUT';
    return new ApiError(statusCode, code, error.message);
}

export function handleError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const { statusCode, code, message } =
        error instanceof ApiError ? error : convertToApiError(error);
    if (statusCode === 500) {
        request.log.error({ err: error, req: request }, 'request failed');
    }
    reply.code(statusCode).send({ code, message } satisfies ErrorResponse);
}

export function handleUnknownRoute(request: FastifyRequest): never {
    throw new ApiError(404, 'NOT_FOUND', `no ${request.method} route matches the request path`);
}
