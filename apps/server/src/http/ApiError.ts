/** An expected failure, sent as `{ code, message }`. The app chooses its own text by `code`. */
export class ApiError extends Error {
    readonly statusCode: number;
    readonly code: string;

    constructor(statusCode: number, code: string, message: string) {
        super(message);
        this.name = 'ApiError';
        this.statusCode = statusCode;
        this.code = code;
    }
}

/** Returns `value`, or throws the 404 that covers both absent and invisible resources. */
export function requireFound<TValue>(value: TValue | undefined, resourceName: string): TValue {
    if (value === undefined) {
        throw new ApiError(404, 'NOT_FOUND', `${resourceName} does not exist or is not visible`);
    }
    return value;
}
