import { z } from 'zod';
import { createTextSchema, idSchema, nextPageTokenSchema, timestampSchema } from './common.ts';
import { mediaKeySchema } from './media.ts';
import { authorSchema } from './users.ts';

export const MAX_CAPTION_LENGTH = 2200;
export const MAX_ALT_TEXT_LENGTH = 1500;

export const captionSchema = createTextSchema(MAX_CAPTION_LENGTH);

export const remotePostInfoSchema = z.object({
    originalUrl: z.string(),
    extraImageCount: z.int(),
    isSensitive: z.boolean(),
    contentWarning: z.string(),
});
export type RemotePostInfo = z.infer<typeof remotePostInfoSchema>;

export const postSchema = z.object({
    id: idSchema,
    author: authorSchema,
    createdAt: timestampSchema,
    caption: z.string(),
    altText: z.string().nullable(),
    imageKey: mediaKeySchema,
    width: z.int(),
    height: z.int(),
    thumbhash: z.base64(),
    filterId: z.int().nullable(),
    filterIntensity: z.int(),
    originVerified: z.boolean(),
    ambientAudioKey: mediaKeySchema.nullable(),
    voiceNoteKey: mediaKeySchema.nullable(),
    visibility: z.enum(['followers', 'public']),
    /** Null for a local post. */
    remoteInfo: remotePostInfoSchema.nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    /** Hidden by a moderator. Only the author receives a hidden post. */
    isHidden: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

export const postPreviewSchema = postSchema.pick({ id: true, imageKey: true, thumbhash: true });
export type PostPreview = z.infer<typeof postPreviewSchema>;

export const postPageSchema = z.object({
    posts: z.array(postSchema),
    nextPageToken: nextPageTokenSchema,
});
export type PostPage = z.infer<typeof postPageSchema>;

const photoDetailsSchema = z.object({
    cameraMake: z.string().nullable(),
    cameraModel: z.string().nullable(),
    exposure: z.string().nullable(),
    /** The camera's local time. Its UTC offset is withheld because it hints at the location. */
    takenAt: z.iso.datetime({ local: true }).nullable(),
    placeName: z.string().nullable(),
    weatherSummary: z.string().nullable(),
    temperatureC: z.number().nullable(),
});
export type PhotoDetails = z.infer<typeof photoDetailsSchema>;

export const postWithDetailsSchema = postSchema.extend({ details: photoDetailsSchema });
export type PostWithDetails = z.infer<typeof postWithDetailsSchema>;
