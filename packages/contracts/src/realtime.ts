import { z } from 'zod';

export const AUTH_TIMEOUT_MS = 5000;
export const HEARTBEAT_INTERVAL_MS = 25_000;
export const MAX_FRAME_BYTES = 64 * 1024;

/** WebSocket close code: the session is absent or ended, or the account is not active. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const frameSchema = z.looseObject({ type: z.string().max(50) });
export type Frame = { type: string };

/** Schema of one frame type. Both ends dispatch on the literal in `shape.type`. */
export type FrameSchema<TFrame extends Frame> = z.ZodType<TFrame> & {
    shape: { type: z.ZodLiteral<string> };
};

export const authFrameSchema = z.object({ type: z.literal('auth'), token: z.string() });
export const feedChangedFrameSchema = z.object({ type: z.literal('feed.changed') });
