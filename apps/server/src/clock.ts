export interface Clock {
    /** Current time in Unix milliseconds. */
    now(): number;
}

export const systemClock: Clock = { now: Date.now };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function formatTimestamp(unixMilliseconds: number): string {
    return new Date(unixMilliseconds).toISOString();
}
