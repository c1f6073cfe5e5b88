import { z } from 'zod';
import { createTextSchema, idSchema, nextPageTokenSchema } from './common.ts';
import { mediaKeySchema } from './media.ts';

export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_BIO_LENGTH = 160;

/** Converts a typed handle, such as " @Ada ", to its stored form. */
export function normalizeHandle(handle: string): string {
    return handle.trim().toLowerCase().replace(/^@/, '');
}

const handleSchema = z
    .string()
    .overwrite(normalizeHandle)
    .regex(/^[a-z0-9_]{3,30}$/, 'must be 3 to 30 characters from a-z, 0-9 and underscore');

export const authorSchema = z.object({
    id: idSchema,
    handle: z.string(),
    displayName: z.string(),
    avatarKey: mediaKeySchema.nullable(),
    isRemote: z.boolean(),
});
export type Author = z.infer<typeof authorSchema>;

export const currentUserSchema = z.object({
    id: idSchema,
    handle: z.string().nullable(),
    displayName: z.string(),
    bio: z.string(),
    avatarKey: mediaKeySchema.nullable(),
    isPrivate: z.boolean(),
    federationEnabled: z.boolean(),
    role: z.enum(['member', 'moderator']),
    isSuspended: z.boolean(),
});
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const profileFieldsSchema = z.object({
    handle: handleSchema,
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).overwrite((name) =>
        name.replace(/\s+/g, ' '),
    ),
    bio: createTextSchema(MAX_BIO_LENGTH),
    avatarKey: mediaKeySchema.nullable(),
    isPrivate: z.boolean(),
    federationEnabled: z.boolean(),
});
export const profileUpdateSchema = profileFieldsSchema.partial().strict();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

/** `handle` is null for an account that has not completed Profile setup. */
export const accountDeletionSchema = z.object({
    handle: z.string().overwrite(normalizeHandle).nullable(),
});

const followStateSchema = z.enum(['pending', 'accepted']);
export type FollowState = z.infer<typeof followStateSchema>;
export const followResponseSchema = z.object({ state: followStateSchema });

export const profileSchema = authorSchema.extend({
    bio: z.string(),
    isPrivate: z.boolean(),
    postCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    /** State of the caller's follow of this account. */
    followState: followStateSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const userSearchQuerySchema = z.object({
    query: z.string().max(300).overwrite(normalizeHandle).min(1),
});

/** Whether a normalized search query has the form `user@server`. */
export function isFederatedAddress(query: string): boolean {
    return /^[^@\s]+@[\p{L}\d.-]+(:\d+)?$/u.test(query);
}

const userListSchema = z.object({ users: z.array(authorSchema) });

const lookupFailureSchema = z.enum(['federationOff', 'notFound', 'unreachable']);
export type LookupFailure = z.infer<typeof lookupFailureSchema>;

export const searchResultSchema = userListSchema.extend({
    lookupFailure: lookupFailureSchema.optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const userPageSchema = userListSchema.extend({ nextPageToken: nextPageTokenSchema });
export type UserPage = z.infer<typeof userPageSchema>;
