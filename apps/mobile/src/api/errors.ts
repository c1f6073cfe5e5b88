import type { ErrorResponse } from '@shortroll/contracts/common';
import { onlineManager } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

const DEFAULT_ERROR_TEXT = 'Something went wrong. Please try again.';

const ERROR_TEXTS_BY_CODE: Record<string, string> = {
    ACCOUNT_SUSPENDED: 'Your account is suspended.',
    AUDIO_TOO_LONG: 'Recordings can be up to 30 seconds.',
    CANNOT_MESSAGE: "Can't message this account.",
    EMAIL_TAKEN: 'That email already has an account. Try signing in.',
    HANDLE_TAKEN: 'That handle is taken. Try another.',
    INVALID_CREDENTIALS: "That email and password don't match.",
    INVALID_RESET_CODE: "That code doesn't work. It may have expired or been used.",
    NOT_FOUND: "This isn't available anymore.",
    PAYLOAD_TOO_LARGE: 'That photo is too large to share.',
    RATE_LIMITED: 'Too many tries. Wait a minute and try again.',
    UNSUPPORTED_MEDIA: "That file couldn't be read.",
};

/** A refused or unacknowledged WebSocket frame. */
export class FrameError extends Error {
    readonly code: string;

    constructor(code: string) {
        super(`frame failed with code ${code}`);
        this.code = code;
    }
}

/** The API error code, or undefined if the server sent no response. */
export function getErrorCode(error: unknown): string | undefined {
    if (error instanceof FrameError) {
        return error.code;
    }
    return isAxiosError<ErrorResponse | undefined>(error) ? error.response?.data?.code : undefined;
}

/** Whether the same request can succeed later. A 401 can, after the member signs in again. */
export function isTransientError(error: unknown): boolean {
    if (!isAxiosError(error)) {
        return ['NO_ACKNOWLEDGEMENT', 'INTERNAL_ERROR'].includes(getErrorCode(error) ?? '');
    }
    const status = error.response?.status;
    return status === undefined || status >= 500 || [401, 408, 429].includes(status);
}

/** Text for the member. The API's own message is technical and is never shown. */
export function getErrorText(error: unknown): string {
    if (isAxiosError(error) && !error.response) {
        return onlineManager.isOnline()
            ? "Can't reach Shortroll. Try again in a moment."
            : "You're offline. Reconnect and try again.";
    }
    return ERROR_TEXTS_BY_CODE[getErrorCode(error) ?? ''] ?? DEFAULT_ERROR_TEXT;
}
