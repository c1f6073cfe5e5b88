import { and, desc, eq, exists, ne } from 'drizzle-orm';
import { DAY_MS } from '../../clock.ts';
import type { AppContext } from '../../context.ts';
import { feedEntries } from '../../db/schema/feed.ts';
import { posts } from '../../db/schema/posts.ts';
import type { FollowPair } from '../../events.ts';
import { getActorById } from '../users/actors.ts';
import { insertUnseenEntry } from './fanOut.ts';
import { signalFeedChange } from './feedSignals.ts';

const BACKFILL_WINDOW_MS = 7 * DAY_MS;
const MAX_BACKFILL_POSTS = 50;

/** The author's posts within BACKFILL_WINDOW_MS, or the newest post if there are none. */
function listBackfillPosts(
    { db, clock }: AppContext,
    authorId: number,
): { postId: number; createdAt: number }[] {
    const newestPosts = db
        .select({ postId: posts.id, createdAt: posts.createdAt })
        .from(posts)
        .where(and(eq(posts.authorId, authorId), ne(posts.status, 'deleted')))
        .orderBy(desc(posts.createdAt), desc(posts.id))
        .limit(MAX_BACKFILL_POSTS)
        .all();
    const windowStart = clock.now() - BACKFILL_WINDOW_MS;
    const recentPosts = newestPosts.filter((post) => post.createdAt >= windowStart);
    return recentPosts.length > 0 ? recentPosts : newestPosts.slice(0, 1);
}

/** Adds recent posts of a newly followed account. */
export function backfillFeed(context: AppContext, { followerId, followeeId }: FollowPair): void {
    const { db } = context;
    if (getActorById(db, followerId).isRemote) {
        return;
    }
    for (const post of listBackfillPosts(context, followeeId)) {
        insertUnseenEntry(db, { ...post, userId: followerId });
    }
    signalFeedChange(context, followerId);
}

/** Seen entries remain, so following the account again repeats no post. */
export function deleteUnseenEntries(
    context: AppContext,
    { followerId, followeeId }: FollowPair,
): void {
    const { db } = context;
    const followeePost = db
        .select({ id: posts.id })
        .from(posts)
        .where(and(eq(posts.id, feedEntries.postId), eq(posts.authorId, followeeId)));
    db.delete(feedEntries)
        .where(
            and(
                eq(feedEntries.userId, followerId),
                eq(feedEntries.isSeen, false),
                exists(followeePost),
            ),
        )
        .run();
    signalFeedChange(context, followerId);
}
