import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });

/** An idempotency key that the client chooses. */
export const clientIdSchema = z.string().min(1).max(64);

export const pageQuerySchema = z.object({ pageToken: z.string().max(100).optional() });
export const nextPageTokenSchema = z.string().max(100).nullable();

/** Unread counts stop here; a badge then reads "99+". */
export const MAX_UNREAD_COUNT = 100;
export const unreadCountSchema = z.object({ unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export type ErrorResponse = { code: string; message: string };

export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

/** Trimmed text with LF line endings and at most `maxLength` Unicode code points. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .overwrite((text) => text.replace(/\r\n?/g, '\n'))
        .trim()
        .refine((text) => countCodePoints(text) <= maxLength, {
            message: `must have at most ${maxLength} code points`,
        })
        .meta({ maxLength });
}
