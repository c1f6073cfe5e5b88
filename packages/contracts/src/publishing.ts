import { z } from 'zod';
import { createTextSchema, idSchema } from './common.ts';
import { mediaKeySchema } from './media.ts';
import { captionSchema, MAX_ALT_TEXT_LENGTH } from './posts.ts';

export const publishRequestSchema = z.strictObject({
    clientId: idSchema,
    imageKey: mediaKeySchema,
    caption: captionSchema.default(''),
    altText: createTextSchema(MAX_ALT_TEXT_LENGTH).nullish(),
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;

export const captionUpdateSchema = z.object({ caption: captionSchema });
