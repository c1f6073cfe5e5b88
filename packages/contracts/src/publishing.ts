import { z } from 'zod';
import { clientIdSchema, createTextSchema } from './common.ts';
import { FILTERS, MAX_FILTER_INTENSITY } from './filters.ts';
import { mediaKeySchema } from './media.ts';
import { captionSchema, MAX_ALT_TEXT_LENGTH } from './posts.ts';

export const MAX_DETAIL_LENGTH = 200;

const detailTextSchema = createTextSchema(MAX_DETAIL_LENGTH).nullish();

const photoDetailsInputSchema = z.strictObject({
    cameraMake: detailTextSchema,
    cameraModel: detailTextSchema,
    exposure: detailTextSchema,
    /** The camera's local time, with its UTC offset if that is known. */
    takenAt: z.iso.datetime({ local: true, offset: true }).nullish(),
    includeLocation: z.boolean().optional(),
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    placeName: detailTextSchema,
});
export type PhotoDetailsInput = z.infer<typeof photoDetailsInputSchema>;

export const captionUpdateSchema = z.object({ caption: captionSchema });
export const postTextSchema = captionUpdateSchema.extend({
    altText: createTextSchema(MAX_ALT_TEXT_LENGTH),
});

export const publishRequestSchema = z.strictObject({
    clientId: clientIdSchema,
    imageKey: mediaKeySchema,
    caption: captionSchema.optional(),
    altText: postTextSchema.shape.altText.nullish(),
    filterId: z.int().min(1).max(FILTERS.length).nullish(),
    filterIntensity: z.int().min(0).max(MAX_FILTER_INTENSITY).optional(),
    ambientAudioKey: mediaKeySchema.nullish(),
    voiceNoteKey: mediaKeySchema.nullish(),
    details: photoDetailsInputSchema.optional(),
});
export type PublishRequest = z.infer<typeof publishRequestSchema>;
