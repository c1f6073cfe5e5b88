import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';

export const MAX_IMAGE_BYTES = 30 * 1024 * 1024;
export const MAX_IMAGE_PIXELS = 110_000_000;
export const MAX_AUDIO_BYTES = 2 * 1024 * 1024;
export const MAX_AUDIO_DURATION_SECONDS = 30;

export const mediaKeySchema = z.string().regex(/^[0-9a-f]{32}$/);

export const mediaQuerySchema = z.object({ size: z.literal('thumbnail').optional() });
export type MediaSize = 'full' | 'thumbnail';

export const uploadResponseSchema = z.object({
    key: mediaKeySchema,
    width: z.int().optional(),
    height: z.int().optional(),
});
export type UploadResponse = z.infer<typeof uploadResponseSchema>;

export const uploadReceiptSchema = z.object({
    /** Hex SHA-256 of the form's `originalFile`. */
    imageHash: z.hash('sha256').toLowerCase(),
    capturedAt: timestampSchema,
    sessionId: idSchema,
});
export type UploadReceipt = z.infer<typeof uploadReceiptSchema>;
