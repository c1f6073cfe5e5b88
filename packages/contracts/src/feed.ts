import { z } from 'zod';
import { idSchema, nextPageTokenSchema, timestampSchema } from './common.ts';
import { postPageSchema, postPreviewSchema } from './posts.ts';

export const FEED_PAGE_SIZE = 20;
export const MAX_FEED_COUNT = 1000;
export const MAX_SEEN_POST_IDS = 1000;
export const MAX_STATUS_POST_IDS = 10_000;

const feedCursorSchema = z.object({ lastSeenPostAt: timestampSchema, lastSeenPostId: idSchema });
export type FeedCursor = z.infer<typeof feedCursorSchema>;

export const feedProgressSchema = z.object({
    unseenCount: z.int(),
    cursor: feedCursorSchema.nullable(),
});
export type FeedProgress = z.infer<typeof feedProgressSchema>;

const feedSummarySchema = feedProgressSchema.extend({
    followingCount: z.int(),
    pendingFollowCount: z.int(),
    recentlySeenPosts: z.array(postPreviewSchema),
});
export type FeedSummary = z.infer<typeof feedSummarySchema>;

export const feedPageSchema = postPageSchema.extend({ summary: feedSummarySchema.nullable() });
export type FeedPage = z.infer<typeof feedPageSchema>;
export type FirstFeedPage = FeedPage & { summary: FeedSummary };

export const seenRequestSchema = z.object({ postIds: z.array(idSchema).max(MAX_SEEN_POST_IDS) });
export const seenAllRequestSchema = z.object({ throughCreatedAt: timestampSchema });

export const feedStatusRequestSchema = z.object({
    postIds: z.array(idSchema).max(MAX_STATUS_POST_IDS),
    nextPageToken: nextPageTokenSchema,
});
export type FeedStatusRequest = z.infer<typeof feedStatusRequestSchema>;

export const feedStatusSchema = z.object({
    summary: feedSummarySchema,
    newPostCount: z.int(),
    removedPostIds: z.array(idSchema),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;
